import { View } from 'react-native';
import { flagCatalog, listEntryFlags } from '../../../catalog/flags';
import { lifeSavingSignalCatalog } from '../../../catalog/lifeSavingSignals';
import { CHOICE_CATALOGS } from '../../../catalog/signalsTest';
import { AppText } from '../../../components/common/AppText';
import { HoistFigure } from '../../../components/flags/HoistFigure';
import { AnswerOptions } from '../../../components/quiz/AnswerOptions';
import { createRange, getItemAt } from '../../../domain/arrays';
import type { ChoiceItem } from '../../../domain/signalsTest/signalsTest';
import { useLanguage } from '../../../i18n/useLanguage';
import { useTranslation } from '../../../i18n/useTranslation';
import { layout } from '../../../styles/layout';
import { DistressFigure } from '../../shared/DistressFigure';
import { RoundFrame, type RoundProps } from './RoundFrame';

/** Asks for the meaning of a flag signal or a life-saving signal. */
export function ChoiceRound({ item, round }: RoundProps<ChoiceItem>) {
  const { part, signalId, optionIds } = item;
  const { answer } = round;
  const { t } = useTranslation('signalsTest');
  const { getText } = useLanguage();
  const isAnswered = answer !== undefined;
  const lifeSavingSignal =
    part === 'lifeSaving' ? lifeSavingSignalCatalog.getById(signalId) : undefined;
  const options = optionIds
    .map(CHOICE_CATALOGS[part].getById)
    .map(({ meaningEn, meaningAr }) => ({ textEn: meaningEn, textAr: meaningAr }));
  return (
    <RoundFrame
      item={item}
      round={round}
      figure={
        lifeSavingSignal ? (
          <DistressFigure signal={lifeSavingSignal} />
        ) : (
          <HoistFigure flags={listEntryFlags(flagCatalog.getById(signalId))} />
        )
      }
    >
      <View style={layout.tightColumn}>
        {lifeSavingSignal && (
          <AppText color="muted">{`${t(`group.${lifeSavingSignal.group}`)}. ${getText(lifeSavingSignal, 'name')}.`}</AppText>
        )}
        <AppText role="heading" variant="heading">
          {t('prompt.meaning')}
        </AppText>
      </View>
      <AnswerOptions
        options={options}
        optionOrder={createRange(options.length)}
        choice={isAnswered ? optionIds.indexOf(answer) : null}
        correctIndexes={isAnswered ? [optionIds.indexOf(signalId)] : undefined}
        onChoose={isAnswered ? undefined : index => round.submitAnswer(getItemAt(optionIds, index))}
      />
    </RoundFrame>
  );
}
