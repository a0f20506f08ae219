import { act } from "@testing-library/react-native";

import { advanceTime, pressControl, renderSignedIn } from "./account-steps";
import { createFakeServices } from "./create-fake-services";
import { LESSONS, TOPICS } from "./lesson-fixtures";
import { renderApp } from "./render-app";

/** `content` overrides the server's `topics`, `lessons` or `badges`. */
export function createCourseServices(content = {}) {
  const services = createFakeServices();
  Object.assign(services.http, { topics: TOPICS, lessons: LESSONS }, content);
  return services;
}

export async function renderCourse(
  url,
  { services = createCourseServices(), isGuest = false } = {},
) {
  const app = await (isGuest ? renderApp : renderSignedIn)({ url, services });
  await advanceTime();
  return app;
}

export async function recordPasses({ rider }, lessonIds) {
  for (const id of lessonIds) {
    await act(() => rider.lessonProgress.recordPass(id, 100));
  }
  await advanceTime();
}

/** Changes the server's content, and refreshes the app's copy. */
export async function publishContent({ services, core }, content) {
  Object.assign(services.http, content);
  await act(() => core.course.refreshContent());
}

export async function answerQuestion(option) {
  await pressControl(option, "radio");
  await pressControl("Check answer");
}

/** Answers one question with each of `options`, and moves on after each. */
export async function answerQuestions(options) {
  for (const option of options) {
    await answerQuestion(option);
    await pressControl(/Next question|See your result/);
  }
}

/** Takes a quiz of five questions, from the lesson's last card. */
export async function takeQuiz(correctCount) {
  await pressControl("Start the quiz");
  await answerQuestions(Array(5).fill("Wrong").fill("Right", 0, correctCount));
}
