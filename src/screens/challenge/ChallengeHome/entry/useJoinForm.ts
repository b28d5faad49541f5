import { parseChallengeCode } from '../../../../domain/challenge/challengeCode';
import { parseNickname } from '../../../../domain/challenge/nickname';
import { useForm } from '../../../../hooks/useForm';
import { useAppDispatch, useAppSelector } from '../../../../hooks/useStore';
import { clearChallenge, JOIN_DRAFT_ID } from '../../../../store/challenge/challengeActions';
import { joinChallenge } from '../../../../store/challenge/playChallenge';
import { findFieldErrors } from './entryErrors';

const JOIN_FIELDS = { code: { parse: parseChallengeCode }, nickname: { parse: parseNickname } };

export function useJoinForm() {
  const dispatch = useAppDispatch();
  const failure = useAppSelector(state => state.liveChallenge.failure);
  const lastNick = useAppSelector(state => state.savedChallenge.lastNick);
  const form = useForm(JOIN_DRAFT_ID, JOIN_FIELDS, { nickname: lastNick });

  return {
    serverErrors: findFieldErrors(failure),
    getFieldProps: <Name extends keyof typeof JOIN_FIELDS>(name: Name) => ({
      ...form.getFieldProps(name),
      onChangeText(text: string) {
        form.setText(name, text);
        if (failure) dispatch(clearChallenge());
      },
    }),
    submitForm() {
      form.submitForm();
      const { code, nickname } = form.results;
      // The server checks the code before it refuses an empty nickname, so both errors show at once.
      if (code.ok) dispatch(joinChallenge(code.value, nickname.ok ? nickname.value : ''));
    },
  };
}
