import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CATEGORIES } from '../../../rules/gear/catalogue';
import { useMe } from '../../hooks/useMe';
import { usePersonListings } from '../../hooks/usePeople';
import { Chip, ChipRow, EmptyState, ListingGrid } from '../shared';
import useStyles from './profile.styles';

function shelvesOf({ activeCount, categories = {}, soldCount }, t) {
  return [
    { label: t('people.profile.allGear'), count: activeCount },
    ...CATEGORIES.filter(name => categories[name]).map(name => ({
      name,
      label: t(`gear.categories.${name}`),
      count: categories[name],
    })),
    soldCount > 0 && {
      name: 'sold',
      label: t('people.profile.sold'),
      count: soldCount,
    },
  ].filter(Boolean);
}

export default function GearSection({ user, header }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const me = useMe();
  const [chosen, setChosen] = useState();
  const shelves = shelvesOf(user, t);
  // The chosen shelf may have emptied since.
  const shelf = shelves.find(({ name }) => name === chosen)?.name;
  const list = usePersonListings(user.id, shelf);
  const mayFollow = !user.following && !user.blocked && me?.id !== user.id;

  return (
    <ListingGrid
      list={list}
      header={
        <>
          {header}
          {shelves.length > 1 && (
            <ChipRow style={styles.chips}>
              {shelves.map(({ name, label, count }) => (
                <Chip
                  key={label}
                  label={label}
                  count={count}
                  selected={name === shelf}
                  onPress={() => setChosen(name)}
                />
              ))}
            </ChipRow>
          )}
        </>
      }
      empty={
        <EmptyState
          title={t('people.profile.noGear')}
          text={
            mayFollow &&
            t('people.profile.noGearText', { name: user.displayName })
          }
        />
      }
    />
  );
}
