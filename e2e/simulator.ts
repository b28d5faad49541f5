import { openApp, openTab, pressButton } from './app';

export async function openSimulator(page) {
  await openApp(page);
  await openTab(page, 'Quiz');
  await pressButton(page, /^Simulator/);
}

export async function openBriefing(page, topic, title) {
  await openSimulator(page);
  await pressButton(page, topic);
  await pressButton(page, title);
}

export async function startScenario(page, topic, title) {
  await openBriefing(page, topic, title);
  await pressButton(page, 'Take the watch');
}

export async function chooseTurn(page, side, angleDeg) {
  for (let chosenDeg = 0; chosenDeg < angleDeg; chosenDeg += 10) {
    await pressButton(page, `10° more to ${side}`);
  }
}

export async function skipToDebrief(page) {
  await pressButton(page, 'Skip to the debrief');
  await pressButton(page, /^Run to the end$/);
}
