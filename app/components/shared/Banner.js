import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from '../../context/theme';
import { useLargeText } from '../../hooks/useLargeText';
import { useOnline } from '../../hooks/useOnline';
import useStyles from './Banner.styles';
import Button from './Button';
import Icon from './Icon';
import Text from './Text';
import { useAnnounce } from './useAnnounce';

const ICONS = {
  accent: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
};

export default function Banner({
  tone = 'accent',
  icon,
  title,
  text,
  action,
  style,
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const isStacked = useLargeText();
  const isAlert = tone === 'danger';
  useAnnounce(isAlert && [title, text].filter(Boolean).join('. '));
  return (
    <View
      role={isAlert ? 'alert' : 'status'}
      aria-live={isAlert ? undefined : 'polite'}
      style={[
        styles.banner,
        isStacked && styles.wrapping,
        { backgroundColor: colors[`${tone}Soft`] },
        style,
      ]}
    >
      <Icon name={icon ?? ICONS[tone]} color={tone} />
      <View style={styles.texts}>
        {Boolean(title) && <Text variant="label">{title}</Text>}
        {Boolean(text) && (
          <Text variant="caption" color="text">
            {text}
          </Text>
        )}
      </View>
      {action && (
        <Button
          compact
          variant="secondary"
          style={isStacked ? styles.ownLine : styles.action}
          {...action}
        />
      )}
    </View>
  );
}

export function OfflineBanner({ text }) {
  const styles = useStyles();
  const { t } = useTranslation();
  return useOnline() ? null : (
    <Banner
      tone="warning"
      icon="cloud-offline"
      title={t('common.offline')}
      text={text ?? t('common.offlineNote')}
      style={styles.strip}
    />
  );
}
