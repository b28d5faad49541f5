import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { ListGroup } from '../../../../components/common/ListGroup';
import { Screen } from '../../../../components/common/Screen';
import { Segments } from '../../../../components/common/Segments';
import { PLANETS, type SolarSystemBody } from '../../../../domain/celestial/body';
import { isDateSupported } from '../../../../domain/celestial/observation';
import { useTranslation } from '../../../../i18n/useTranslation';
import { DateTimeRow } from '../../../shared/DateTimeRow';
import { UnsupportedDateNotice } from '../shared/UnsupportedDateNotice';
import { AriesPage, BodyPage } from './hourlyPages';
import { StarPage } from './StarPage';

type PageName = SolarSystemBody | 'aries' | 'stars';

const PAGE_ROWS: (readonly PageName[])[] = [['sun', 'moon', 'aries', 'stars'], PLANETS];

function AlmanacPage({ pageName, date }: { pageName: PageName; date: string }) {
  if (!isDateSupported(date)) return <UnsupportedDateNotice />;
  if (pageName === 'aries') return <AriesPage date={date} />;
  if (pageName === 'stars') return <StarPage date={date} />;
  return <BodyPage body={pageName} date={date} />;
}

export function AlmanacScreen({ route }: StaticScreenProps<{ date: string }>) {
  const { t } = useTranslation(['celestial', 'sights']);
  const [date, setDate] = useState(route.params.date);
  const [pageName, setPageName] = useState<PageName>('sun');
  return (
    <Screen title={t('almanac')} subtitle={t('almanac.subtitle', { body: t(`body.${pageName}`) })}>
      <ListGroup>
        <DateTimeRow mode="date" label={t('sights:date')} value={date} onChange={setDate} />
        {PAGE_ROWS.map((pageNames, index) => (
          <Segments
            key={index}
            label={t('sights:body')}
            options={pageNames.map(value => ({ value, label: t(`body.${value}`) }))}
            value={pageName}
            onChange={setPageName}
          />
        ))}
      </ListGroup>
      <AlmanacPage pageName={pageName} date={date} />
    </Screen>
  );
}
