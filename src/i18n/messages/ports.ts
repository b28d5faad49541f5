import { defineMessages } from '../defineMessages';

export const portsMessages = defineMessages({
  en: {
    choosePort: 'Choose a port',
    search: 'Port or country',
    modelEstimate: 'Model estimate',
    'region.arabian-gulf': 'Arabian Gulf',
    'region.gulf-of-oman': 'Gulf of Oman',
    'region.arabian-sea': 'Arabian Sea and Aden',
    'region.red-sea': 'Red Sea and Egypt',
    'region.united-kingdom': 'United Kingdom',
    'region.denmark': 'Denmark',
    'region.international': 'International',
  },
  ar: {
    choosePort: 'اختر ميناءً',
    search: 'ابحث عن ميناء أو دولة',
    modelEstimate: 'تقدير من نموذج',
    'region.arabian-gulf': 'الخليج العربي',
    'region.gulf-of-oman': 'خليج عُمان',
    'region.arabian-sea': 'بحر العرب وعدن',
    'region.red-sea': 'البحر الأحمر ومصر',
    'region.united-kingdom': 'المملكة المتحدة',
    'region.denmark': 'الدنمارك',
    'region.international': 'موانئ دولية',
  },
});
