import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { TextField } from '../../components/TextField';
import { TransferScreen } from '../shared/transfer/TransferScreen';
import { translateTransferError } from '../shared/transfer/translateTransferError';
import { ListIllustration } from './ListIllustration';

export function ListSource({ text, error, onChangeText, onChooseFile, onSubmitText }) {
  const { t } = useTranslation();
  const hasText = text.trim() !== '';
  const errorMessage = error && translateTransferError(t, error, 'importFailed');
  return (
    <TransferScreen
      title={t('transfer.import.title')}
      illustration={<ListIllustration />}
      heading={t('transfer.import.heading')}
      message={t('transfer.import.message')}
      actions={
        (errorMessage || hasText) && (
          <>
            {errorMessage && <Banner tone="danger" message={errorMessage} />}
            {hasText && <Button label={t('transfer.import.checkList')} onPress={onSubmitText} />}
          </>
        )
      }
    >
      <Button
        label={t('transfer.import.chooseFile')}
        icon={FolderOpen}
        variant={hasText ? 'secondary' : 'primary'}
        onPress={onChooseFile}
      />
      <TextField
        label={t('transfer.import.pasteLabel')}
        placeholder={t('transfer.import.pastePlaceholder')}
        hint={t('transfer.import.pasteHint')}
        value={text}
        onChangeText={onChangeText}
        multiline
        autoCorrect={false}
      />
    </TransferScreen>
  );
}
