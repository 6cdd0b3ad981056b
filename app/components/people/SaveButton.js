import { useTranslation } from 'react-i18next';
import { useSave } from '../../hooks/useMark';
import { IconButton } from '../shared';

export default function SaveButton({ listing }) {
  const { t } = useTranslation();
  const [isSaved, toggle] = useSave(listing);
  return (
    <IconButton
      variant="floating"
      icon={isSaved ? 'heart' : 'heart-outline'}
      color={isSaved ? 'post' : 'text'}
      label={t(isSaved ? 'people.saved' : 'people.save')}
      onPress={toggle}
    />
  );
}
