import { useImperativeHandle, useRef, type Ref } from 'react';
import { getFlag } from '../../../catalog/flags';
import { Button } from '../../../components/common/Button';
import { ValidatedField } from '../../../components/fields/ValidatedField';
import { getHoistAspectRatio, HoistFigure } from '../../../components/flags/HoistFigure';
import { parseDrillAnswer } from '../../../domain/morse/morseDrill';
import {
  listHoistFlagIds,
  TEST_WORDS_PER_MINUTE,
  type GroupItem,
} from '../../../domain/signalsTest/signalsTest';
import { useForm } from '../../../hooks/useForm';
import { useTranslation } from '../../../i18n/useTranslation';
import { MorsePlayer } from '../../shared/MorsePlayer';
import { RoundFrame, type RoundProps } from './RoundFrame';
import { TypedGroup } from './TypedGroup';

interface AnswerController {
  submitAnswer(): void;
}

function AnswerField({
  item: { group, part },
  round,
  ref,
}: RoundProps<GroupItem> & { ref: Ref<AnswerController> }) {
  const { t } = useTranslation(['morse', 'signalsTest']);
  const form = useForm(`signalsAnswer-${round.mode}`, {
    answer: { parse: (text: string) => parseDrillAnswer(text, group.length) },
  });

  function submitAnswer() {
    const values = form.submitForm();
    if (!values) return;
    round.submitAnswer(values.answer);
    form.resetForm();
  }
  useImperativeHandle(ref, () => ({ submitAnswer }));

  return (
    <ValidatedField
      label={t(part === 'lamp' ? 'signalsTest:prompt.lamp' : 'signalsTest:prompt.decode')}
      hint={t('drill.answerHint')}
      describeError={errorCode => t(`drill.${errorCode}`, { length: group.length })}
      onSubmitEditing={submitAnswer}
      autoCapitalize="characters"
      enterKeyHint="done"
      keyboardType="ascii-capable"
      {...form.getFieldProps('answer')}
    />
  );
}

function buildHoistProps(group: string) {
  const flags = listHoistFlagIds(group).map(getFlag);
  return { figure: <HoistFigure flags={flags} />, figureAspectRatio: getHoistAspectRatio(flags) };
}

/** Shows a group by lamp or as a hoist, to be typed. */
export function ReadingRound({ item, round }: RoundProps<GroupItem>) {
  const { group, part } = item;
  const { t } = useTranslation(['morse', 'signalsTest']);
  const fieldRef = useRef<AnswerController>(null);
  const figureProps =
    part === 'lamp'
      ? {
          figure: (
            <MorsePlayer
              text={group}
              output="lamp"
              wordsPerMinute={TEST_WORDS_PER_MINUTE}
              remainingPlayCount={round.remainingPlayCount}
              onStart={round.recordPlay}
            />
          ),
        }
      : buildHoistProps(group);
  return (
    <RoundFrame
      item={item}
      round={round}
      {...figureProps}
      footer={<Button label={t('drill.check')} onPress={() => fieldRef.current?.submitAnswer()} />}
    >
      {round.answer === undefined ? (
        <AnswerField ref={fieldRef} item={item} round={round} />
      ) : (
        <TypedGroup answer={round.answer} group={group} />
      )}
    </RoundFrame>
  );
}
