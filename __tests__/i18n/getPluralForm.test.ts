import { createRange } from '../../src/domain/arrays';
import { LANGUAGES } from '../../src/domain/language';
import { getPluralForm } from '../../src/i18n/getPluralForm';

test.each(LANGUAGES)(
  'in %s, each half from -10 to 1,240 has the form that Intl gives',
  language => {
    const counts = createRange(2501).map(index => index / 2 - 10);
    const pluralRules = new Intl.PluralRules(language);

    expect(counts.map(count => getPluralForm(count, language))).toEqual(
      counts.map(count => pluralRules.select(count)),
    );
  },
);
