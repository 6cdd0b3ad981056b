import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { deletePhoto, pickPhotos } from '../../device/photos';
import {
  canOpenSystemSettings,
  openSystemSettings,
} from '../../device/systemSettings';
import Banner from './Banner';

const ICONS = { camera: 'camera-outline', library: 'images-outline' };

function PickProblem({ source, code = 'unreadable', count }) {
  const { t } = useTranslation();
  const denied = code === 'denied';
  return (
    <Banner
      tone="warning"
      text={t(denied ? `picker.denied.${source}` : `picker.${code}`, { count })}
      action={
        denied &&
        canOpenSystemSettings && {
          title: t('picker.openSettings'),
          onPress: openSystemSettings,
        }
      }
    />
  );
}

/**
 * The camera and the library as `actions` that fit an ActionSheet, each with its
 * name as `id`. `onPicked(photos)` gets at least one photo, and then owns their files.
 * `picking` is the source in use. Draw `problem` somewhere: it says why a pick failed.
 */
export function usePhotoPicker({ limit = 1, onPicked }) {
  const { t } = useTranslation();
  const [picking, setPicking] = useState(null);
  const [failure, setFailure] = useState(null);
  const isOpen = useRef(true);
  useEffect(() => {
    isOpen.current = true;
    return () => {
      isOpen.current = false;
    };
  }, []);

  async function pick(source) {
    setFailure(null);
    setPicking(source);
    const { photos, leftOut } = await pickPhotos({ source, limit }).catch(
      ({ code }) => {
        setFailure({ source, code });
        return { photos: [] };
      },
    );
    setPicking(null);
    if (leftOut > 0) {
      setFailure({ code: 'leftOut', count: leftOut });
    }
    if (!isOpen.current) {
      // Shrinking takes seconds, in which a form may be closed or its account leave.
      await Promise.allSettled(photos.map(({ path }) => deletePhoto(path)));
    } else if (photos.length > 0) {
      onPicked(photos);
    }
  }

  return {
    actions: Object.entries(ICONS).map(([id, icon]) => ({
      id,
      icon,
      label: t(`picker.${id}`),
      onPress: () => pick(id),
    })),
    picking,
    problem: failure && <PickProblem {...failure} />,
    dismissProblem: () => setFailure(null),
  };
}
