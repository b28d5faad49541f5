import { saveExercise, setProblemLevel } from '../src/store/problems/problemsSlice';
import { dispatchAction, openTab, pressButton } from './app';

export async function openProblemList(page) {
  await openTab(page, 'Quiz');
  await pressButton(page, 'Navigation problems');
}

export async function setExercise(page, exercise) {
  await dispatchAction(page, saveExercise(exercise));
  await dispatchAction(page, setProblemLevel(exercise.level));
}

export async function submitCourse(page, courseText, speedText) {
  await page.getByRole('textbox', { name: 'Course to steer' }).fill(courseText);
  await page.getByRole('textbox', { name: 'Speed over ground' }).fill(speedText);
  await pressButton(page, 'Mark my answers');
}
