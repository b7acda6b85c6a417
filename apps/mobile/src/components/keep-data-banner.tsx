// When a browser will not promise to keep the data, offers to install the app or to export.
import { isKeepingOfferDue, noteKeepingOffer } from '@aqb/storage';
import { useState } from 'react';
import { View } from 'react-native';

import { promptToInstall } from '../device/storage-access';
import { useGoToTab } from '../hooks/use-app-navigation';
import { useLiveQuery } from '../hooks/use-live-query';
import { showToast } from '../stores/toasts';
import { useUpkeepOutcome } from '../stores/upkeep';
import { space } from '../theme';
import { runAction } from '../workflows/actions';
import { askForLastingStorage } from '../workflows/upkeep';
import { Banner, ListRow, RowGroup, Sheet, Text } from './kit';

const BY_HAND =
  'Choose “Add to Home Screen”, “Add to Dock” or “Install” in the browser’s menu. In Safari the installed app starts empty, so export first and restore the file there.';

/** Shows from the first import until the learner has opened it or exported. Otherwise it takes no room. */
export function KeepDataBanner() {
  const mayBeCleared = useUpkeepOutcome((outcome) => outcome.mayBeCleared);
  const { data: isDue } = useLiveQuery(async (db) => mayBeCleared && isKeepingOfferDue(db), [mayBeCleared]);
  const [open, setOpen] = useState(false);
  const goToTab = useGoToTab();
  if (!isDue) return null;

  function close() {
    setOpen(false);
    void runAction((database) => database.write(noteKeepingOffer));
  }
  return (
    <View style={{ paddingHorizontal: space.md, paddingVertical: space.xs }}>
      <Banner
        tone="partial"
        message="This browser may clear your questions."
        action={{ label: 'Keep them safe', onPress: () => setOpen(true) }}
      />
      {open && <KeepDataSheet onExport={() => goToTab('Me', { page: 'storage' })} onClose={close} />}
    </View>
  );
}

export function KeepDataSheet({ onExport, onClose }: { onExport: () => void; onClose: () => void }) {
  const [byHand, setByHand] = useState(false);

  async function install() {
    if (!(await promptToInstall())) return setByHand(true);
    if (await askForLastingStorage()) showToast('The browser will now keep your data.');
    onClose();
  }
  function exportCopy() {
    onClose();
    onExport();
  }
  return (
    <Sheet title="Keep your data safe" onClose={onClose}>
      <Text color="secondary">
        Your work is stored only in this browser, which may clear it when space runs low. Safari also does
        after a week without a visit.
      </Text>
      <RowGroup>
        <ListRow
          icon="install"
          title="Install the app"
          subtitle="An installed app keeps its data"
          onPress={install}
        />
        <ListRow
          icon="share"
          title="Export a copy"
          subtitle="One file that brings everything back"
          onPress={exportCopy}
        />
      </RowGroup>
      {byHand && <Banner message={BY_HAND} />}
    </Sheet>
  );
}
