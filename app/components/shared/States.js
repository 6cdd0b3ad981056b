import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from './Button';
import GearIcon from './GearIcon';
import Icon from './Icon';
import Spinner from './Spinner';
import useStyles from './States.styles';
import Text from './Text';

/** `actions` are Button props; the first is the main one. */
export function EmptyState({
  icon,
  category,
  title,
  text,
  actions = [],
  children,
}) {
  const styles = useStyles();
  return (
    <View style={styles.state}>
      <View style={styles.emblem}>
        {icon ? (
          <Icon name={icon} size={34} color="accent" />
        ) : (
          <GearIcon category={category ?? 'kite'} size={42} color="accent" />
        )}
      </View>
      <Text role="heading" aria-level={2} variant="title" center>
        {title}
      </Text>
      {Boolean(text) && (
        <Text color="muted" center>
          {text}
        </Text>
      )}
      <View style={styles.actions}>
        {actions.filter(Boolean).map((action, index) => (
          <Button
            key={action.title}
            variant={index === 0 ? 'primary' : 'secondary'}
            {...action}
          />
        ))}
        {children}
      </View>
    </View>
  );
}

export function ErrorState({ error, onRetry }) {
  const { t } = useTranslation();
  const offline = error.code === 'offline';
  return (
    <EmptyState
      icon={offline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={t(offline ? 'common.noConnection' : 'common.notLoaded')}
      text={error.message}
      actions={[
        onRetry && { title: t('common.retry'), onPress: () => onRetry() },
      ]}
    />
  );
}

export function LoadingState() {
  const styles = useStyles();
  return (
    <View style={styles.state}>
      <Spinner />
    </View>
  );
}

/** A grey shape that stands where content is about to appear. */
export function Skeleton({ width = '100%', height = 14, style }) {
  const styles = useStyles();
  return <View style={[styles.skeleton, { width, height }, style]} />;
}
