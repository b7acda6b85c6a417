// Me → About: the version, and where the learner's data goes.
import Constants from 'expo-constants';

import { ListRow, RowGroup, Screen, ScrollBody } from '../../components';

export function AboutPage() {
  return (
    <Screen title="About">
      <ScrollBody>
        <RowGroup>
          <ListRow title="Version" value={Constants.expoConfig?.version} />
          <ListRow title="Licence" value="MIT" />
        </RowGroup>
        <RowGroup heading="Your data">
          <ListRow
            icon="storage"
            title="Kept on this device"
            subtitle="Banks, attempts and notes need no account and no connection."
          />
          <ListRow
            icon="cloud"
            title="Sent only when you ask"
            subtitle="Sync and AI actions talk to the server that you sign in to."
          />
          <ListRow
            icon="sparkles"
            title="AI may be wrong"
            subtitle="Check what it writes against your source and your own judgement."
          />
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}
