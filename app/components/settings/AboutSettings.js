import { useTranslation } from 'react-i18next';
import { useContact } from '../../hooks/useContact';
import { Row, RowGroup } from '../shared';
import { useLegalPages } from './useLegalPages';

const SOURCES = [
  { name: 'places', icon: 'location', url: 'https://www.geonames.org' },
  { name: 'outlines', icon: 'earth', url: 'https://www.naturalearthdata.com' },
];

/** The operator's pages, and credit for the public data that the app shows. */
export default function AboutSettings() {
  const { t } = useTranslation();
  const pages = useLegalPages();
  const { visit } = useContact();
  return (
    <RowGroup title={t('settings.about.title')}>
      {pages.map(({ title, open }) => (
        <Row
          key={title}
          role="link"
          icon="document-text"
          title={title}
          onPress={open}
        />
      ))}
      {SOURCES.map(({ name, icon, url }) => (
        <Row
          key={name}
          role="link"
          icon={icon}
          title={t(`settings.about.${name}`)}
          subtitle={t(`settings.about.${name}Licence`)}
          onPress={() => visit(url)}
        />
      ))}
    </RowGroup>
  );
}
