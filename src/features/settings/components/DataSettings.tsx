import { TitledSection } from '../../../components/common';
import { DisclosureIcon, ListRow, RowPanel } from '../../../components/ui';
import {
  useActions,
  useConfirmation,
  useStoreValue,
  useToast,
} from '../../../contexts';
import { useAppNavigation } from '../../../hooks';
import { LEGAL_DOCUMENTS } from '../legalDocuments';

const DOCUMENT_NAMES = ['privacy', 'terms'] as const;
const DELETE_MESSAGE =
  "Your events, routines, settings and reminders will be removed. This can't be undone.";

export function DataSettings() {
  const navigation = useAppNavigation();
  const { deleteAllData } = useActions();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const isPro = useStoreValue(state => state.isPro);

  async function handleDelete() {
    const isConfirmed = await requestConfirmation({
      title: 'Delete all data?',
      message: isPro
        ? `${DELETE_MESSAGE} Your Pro subscription continues.`
        : DELETE_MESSAGE,
      confirmLabel: 'Delete everything',
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    navigation.popToTop();
    if ((await deleteAllData()) === 'deleted') {
      showToast('All data deleted');
    }
  }

  return (
    <TitledSection title="Your data">
      <RowPanel>
        {DOCUMENT_NAMES.map(documentName => (
          <ListRow
            key={documentName}
            title={LEGAL_DOCUMENTS[documentName].title}
            trailing={<DisclosureIcon />}
            onPress={() => navigation.navigate('Legal', { documentName })}
          />
        ))}
        <ListRow
          title="Delete all data"
          titleColor="red"
          onPress={handleDelete}
        />
      </RowPanel>
    </TitledSection>
  );
}
