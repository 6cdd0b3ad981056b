import { useTranslation } from 'react-i18next';
import { useFollow } from '../../hooks/useMark';
import { useMe } from '../../hooks/useMe';
import { Button, Chip } from '../shared';

/** A pill beside a name, or with `prominent` a profile's main button. */
export default function FollowButton({ user, prominent, style }) {
  const { t } = useTranslation();
  const me = useMe();
  const [isFollowing, toggle] = useFollow(user.id);
  if (me?.id === user.id) {
    return null;
  }
  const key = isFollowing ? 'people.following' : 'people.follow';
  const name = t(`${key}Named`, { name: user.displayName });
  return prominent ? (
    <Button
      title={t(key)}
      aria-label={name}
      variant={isFollowing ? 'secondary' : 'primary'}
      icon={isFollowing ? 'checkmark' : 'person-add'}
      onPress={toggle}
      style={style}
    />
  ) : (
    <Chip
      label={t(key)}
      aria-label={name}
      icon={isFollowing ? 'checkmark' : undefined}
      onPress={toggle}
    />
  );
}
