import type { Account } from '@aste/domain/api/account';
import { exportAccount } from '@aste/domain/api/account-settings';
import DownloadIcon from 'lucide-react-native/icons/download';
import KeyRoundIcon from 'lucide-react-native/icons/key-round';
import MailIcon from 'lucide-react-native/icons/mail';
import PhoneIcon from 'lucide-react-native/icons/phone';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { callApi } from '../../api/call-api.ts';
import { useDevice } from '../../device/use-device.ts';
import { useTexts } from '../../i18n/texts.ts';
import { useIsOnline } from '../../offline/use-is-online.ts';
import { useAppDispatch } from '../../store/thunk.ts';
import { Card } from '../../ui/card.tsx';
import { Icon } from '../../ui/icon.tsx';
import { LabelledValue } from '../../ui/labelled-value.tsx';
import { layoutStyles } from '../../ui/layout.ts';
import { MenuRow } from '../../ui/menu-row.tsx';
import { createStyles, SPACE } from '../../ui/theme.ts';
import { useErrorToast } from '../../ui/toast.tsx';
import { PasswordDialog, PhoneDialog } from './account-dialogs.tsx';
import { accountTexts } from './texts.ts';

export function AccountSettings({ account }: { account: Account }): ReactNode {
  const { t } = useTexts(accountTexts);
  const styles = useStyles();
  const { saveFile } = useDevice();
  const dispatch = useAppDispatch();
  const showError = useErrorToast();
  const disabled = !useIsOnline();
  const [dialog, setDialog] = useState<'phone' | 'password'>();
  const closeDialog = () => setDialog(undefined);

  async function exportData() {
    const { data, error } = await dispatch(callApi(exportAccount, {}));
    if (error) return showError(error);
    await saveFile({ name: t('exportFileName'), mimeType: 'application/json', content: JSON.stringify(data, null, 2) });
  }

  return (
    <Card>
      <View style={[layoutStyles.row, styles.email]}>
        <Icon source={MailIcon} color="brand" />
        <LabelledValue label={t('email')} value={account.email} />
      </View>
      <MenuRow
        label={t('phone')}
        value={account.phone ?? t('noPhone')}
        icon={PhoneIcon}
        disabled={disabled}
        onPress={() => setDialog('phone')}
      />
      <MenuRow
        label={t('changePassword')}
        icon={KeyRoundIcon}
        disabled={disabled}
        onPress={() => setDialog('password')}
      />
      <MenuRow
        label={t('exportData')}
        icon={DownloadIcon}
        disabled={disabled}
        onPress={() => void exportData().catch(showError)}
      />
      {dialog === 'phone' && <PhoneDialog phone={account.phone} onClose={closeDialog} />}
      {dialog === 'password' && <PasswordDialog onClose={closeDialog} />}
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  email: { gap: SPACE.md, padding: SPACE.lg, borderBottomWidth: 1, borderColor: colors.hairline },
}));
