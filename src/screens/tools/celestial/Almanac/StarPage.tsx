import { useMemo, useState } from 'react';
import { starCatalog } from '../../../../catalog/stars';
import { AppText } from '../../../../components/common/AppText';
import { NoMatches } from '../../../../components/common/NoMatches';
import { SearchField } from '../../../../components/common/SearchField';
import { computeStarAlmanac } from '../../../../domain/celestial/almanac';
import { formatHourAngle } from '../../../../domain/celestial/formatAngles';
import { formatCoordinate } from '../../../../domain/geodesy/formatPosition';
import { getLocalizedText, getOtherLanguage } from '../../../../domain/language';
import { filterItemsByQuery } from '../../../../domain/text/findTextMatches';
import { formatDecimal } from '../../../../domain/text/formatNumbers';
import { useLanguage } from '../../../../i18n/useLanguage';
import { useTranslation } from '../../../../i18n/useTranslation';
import { AlmanacTable } from './AlmanacTable';

export function StarPage({ date }: { date: string }) {
  const { t } = useTranslation('celestial');
  const { language, getText } = useLanguage();
  const [query, setQuery] = useState('');
  const entries = useMemo(() => computeStarAlmanac(starCatalog.listAll(), date), [date]);
  const matches = filterItemsByQuery(entries, query, ({ star }) => [star.nameEn, star.nameAr]);
  const rows = matches.map(({ star, shaDeg, decDeg }) => ({
    heading: [star.almanacNumber, getText(star, 'name')].filter(Boolean).join('. '),
    subheading: `${t('almanac.magnitude', { magnitude: formatDecimal(star.magnitude, 1) })} · ${getLocalizedText(star, 'name', getOtherLanguage(language))}`,
    values: [formatHourAngle(shaDeg), formatCoordinate(decDeg, 'lat')],
  }));
  const columns = [
    { title: t('almanac.star'), flex: 9 },
    { title: 'SHA', flex: 5 },
    { title: 'Dec', flex: 5 },
  ];

  return (
    <>
      <SearchField label={t('almanac.searchStars')} value={query} onChangeText={setQuery} />
      <AppText variant="caption" color="muted">
        {t('almanac.starsNote')}
      </AppText>
      {rows.length > 0 ? <AlmanacTable columns={columns} rows={rows} /> : <NoMatches />}
    </>
  );
}
