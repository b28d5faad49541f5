import { useState } from 'react';
import { parseChallengeCode } from '../../../../domain/challenge/challengeCode';
import { parseNickname } from '../../../../domain/challenge/nickname';
import { useAppDispatch, useAppSelector } from '../../../../hooks/useStore';
import { clearChallenge } from '../../../../store/challenge/challengeActions';
import { joinChallenge } from '../../../../store/challenge/playChallenge';
import { findFieldErrors } from './entryErrors';

export function useJoinForm() {
  const dispatch = useAppDispatch();
  const failure = useAppSelector(state => state.liveChallenge.failure);
  const lastNick = useAppSelector(state => state.savedChallenge.lastNick);
  const [texts, setTexts] = useState({ code: '', nickname: lastNick });
  const [isSubmitted, setIsSubmitted] = useState(false);
  const code = parseChallengeCode(texts.code);
  const nickname = parseNickname(texts.nickname);
  const serverErrors = findFieldErrors(failure);

  return {
    texts,
    codeError: isSubmitted && !code.ok ? code.errorCode : serverErrors.code,
    nicknameError: isSubmitted && !nickname.ok ? nickname.errorCode : serverErrors.nickname,
    changeTexts(changes: Partial<typeof texts>) {
      setTexts({ ...texts, ...changes });
      setIsSubmitted(false);
      if (failure) dispatch(clearChallenge());
    },
    submitForm() {
      setIsSubmitted(true);
      // The server checks the code before it refuses an empty nickname, so both errors show at once.
      if (code.ok) dispatch(joinChallenge(code.value, nickname.ok ? nickname.value : ''));
    },
  };
}

export type JoinForm = ReturnType<typeof useJoinForm>;
