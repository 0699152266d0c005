import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { useIsLargeText } from '../../../components/useIsLargeText';
import { SPACING } from '../../../theme/metrics';
import { createEmailLink, createPhoneLink } from '../links';

export function ContactRow({ contact: { label, description, phone, email }, onLinkPress }) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();

  const actions = (
    <View style={[styles.actions, !isLargeText && styles.sideBySide]}>
      {phone ? (
        <IconButton
          icon="phone"
          label={t('info.call', { name: label })}
          onPress={() => onLinkPress(createPhoneLink(phone))}
        />
      ) : null}
      {email ? (
        <IconButton
          icon="email"
          label={t('info.email', { name: label })}
          onPress={() => onLinkPress(createEmailLink(email))}
        />
      ) : null}
    </View>
  );

  return <ListRow title={label} subtitle={description || phone || email} trailing={actions} />;
}

const styles = StyleSheet.create({
  actions: { gap: SPACING.sm },
  sideBySide: { flexDirection: 'row' },
});
