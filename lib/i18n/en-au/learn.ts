export const learn = {
  disclaimer: "General information, not legal advice.",
  download: {
    loading: "Loading lessons",
    offline: {
      title: "$t(common.offline)",
      message:
        "Connect once to load the lessons. After that, you can read them anywhere.",
    },
    failed: {
      title: "We couldn’t load the lessons",
      message: "Check your connection, or have another go in a moment.",
    },
    refreshFailed: {
      title: "We couldn’t check for new lessons",
      message: "You can still read the ones on this phone.",
    },
  },
  empty: {
    title: "Lessons are on their way",
    message: "There’s nothing to read just yet.",
    action: "Check again",
  },
  notFound: {
    title: "That lesson isn’t here",
    message: "It may have been retired, or the link may be mistyped.",
    action: "See all lessons",
  },
  course: {
    start: "Start here",
    continue: "Continue",
    complete: "Course complete",
    completeTitle: "Now enjoy the ride!",
    lessonCount_one: "{{count}} short lesson for NSW riders",
    lessonCount_other: "{{count}} short lessons for NSW riders",
    progress_one: "{{completedCount}} of {{count}} lesson done",
    progress_other: "{{completedCount}} of {{count}} lessons done",
  },
  topic: {
    empty: "Lessons coming soon",
    length_one: "{{count}} lesson · {{duration}}",
    length_other: "{{count}} lessons · {{duration}}",
    progress: "{{completedCount}} of {{lessonCount}} done",
    complete_one: "{{count}} lesson done",
    complete_other: "All {{count}} lessons done",
  },
  lesson: {
    title: "Lesson",
    close: "Close lesson",
    done: "Done",
    upNext: "Up next",
    position: "{{number}} of {{total}}",
    next: "Next",
    startQuiz: "Start the quiz",
    kind: { law: "The law", advice: "Advice" },
    sources: "Lesson sources: {{rules}}",
    factsDate: "Facts as of {{date}}.",
  },
  quiz: {
    title: "Quick quiz",
    goal: "Get {{requiredCount}} of {{questionCount}} right to pass",
    check: "Check answer",
    nextQuestion: "Next question",
    showResult: "See your result",
    correct: "That’s right",
    incorrect: "Not quite",
    yourAnswer: "Your answer",
    correctAnswer: "Correct answer",
    solution: "The answer is: {{answer}}",
  },
  leave: {
    quiz: {
      title: "Leave the quiz?",
      message: "Your answers won’t be kept. You can start again any time.",
    },
    unsavedPass: {
      title: "Leave without saving?",
      message: "You’d need to take this quiz again to tick the lesson off.",
    },
    confirm: "Leave",
    cancel: "Stay here",
  },
  result: {
    passed: "You passed!",
    perfect: "Full marks!",
    failed: "Not this time",
    correct: "correct",
    score: "{{correctCount}} of {{questionCount}} correct",
    passedDetails:
      "You scored {{scorePercent}}% · Pass\u00a0mark\u00a0{{passPercent}}%",
    failedDetails:
      "You scored {{scorePercent}}%. The pass mark is {{passPercent}}%, so you need {{requiredCount}} of {{questionCount}}.",
    missed: "Worth another look",
    review: "Read again",
    nextLesson: "Next lesson",
    upNext: "Up next: {{title}}",
    saveAgain: "Save again",
    saveStatus: {
      guest: {
        title: "Sign in to keep this result",
        message: "We’ll tick the lesson off and count it towards your badges.",
      },
      saved: {
        title: "Saved on this phone",
        message: "It will be added to your account when you’re back online.",
      },
      failed: {
        title: "We couldn’t save your result",
        message:
          "This phone may be out of space. Free some up, then save again.",
      },
    },
  },
  routeLessons: {
    title: "Lessons for this route",
    showAll: "Show all {{count}} lessons",
    showFewer: "Show fewer lessons",
  },
} as const;
