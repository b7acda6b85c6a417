// Me → About: the version, and where the learner's data goes.
import Constants from 'expo-constants';
import { Image, StyleSheet } from 'react-native';

import logo from '../../../assets/logo.png';
import { Column, ListRow, RowGroup, Screen, ScrollBody, Text } from '../../components/kit';
import { space } from '../../theme';

export function AboutPage() {
  return (
    <Screen title="About">
      <ScrollBody>
        <Column align="center" style={styles.identity}>
          <Image aria-hidden source={logo} style={styles.logo} />
          <Text variant="heading" centered>
            {Constants.expoConfig?.name}
          </Text>
          <Text color="secondary" centered>
            Your own questions, practised until they stick.
          </Text>
        </Column>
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

const styles = StyleSheet.create({
  identity: { paddingVertical: space.md },
  logo: { width: 80, height: 80 },
});
