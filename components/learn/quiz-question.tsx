import { type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import type { ScrollView } from "react-native";

import { ActionBar } from "@/components/ui/action-bar";
import { AppText } from "@/components/ui/app-text";
import { Button, type ButtonProps } from "@/components/ui/button";
import { DoubleTapGuard } from "@/components/ui/double-tap-guard";
import { useAnnouncement } from "@/hooks/use-announcement";
import type { LessonQuestion } from "@/lib/api/types";

import { AnswerFeedback } from "./answer-feedback";
import { AnswerOptions } from "./answer-options";
import { LessonImage } from "./lesson-image";
import { ReadingPage } from "./reading-page";

interface QuizQuestionProps {
  question: LessonQuestion;
  /** Shown above the button until the feedback replaces it. */
  hint: string;
  isAnswered: boolean;
  continueButton: ButtonProps;
  onAnswer: (optionIndex: number) => void;
}

export function QuizQuestion({
  question,
  hint,
  isAnswered,
  continueButton,
  onAnswer,
}: QuizQuestionProps): ReactNode {
  const { t } = useTranslation();
  const pageRef = useRef<ScrollView>(null);
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  useAnnouncement(question.prompt);
  const checkButton = {
    label: t("learn.quiz.check"),
    isDisabled: selectedIndex === null,
    onPress: () => selectedIndex !== null && onAnswer(selectedIndex),
  };

  return (
    <>
      {/* The feedback shrinks the page, which would hide the marked options. */}
      <ReadingPage
        ref={pageRef}
        onLayout={() => isAnswered && pageRef.current?.scrollToEnd()}
      >
        <LessonImage source={question} />
        <AppText role="heading" variant="sheetTitle">
          {question.prompt}
        </AppText>
        <AnswerOptions
          question={question}
          selectedIndex={selectedIndex}
          isAnswered={isAnswered}
          onSelect={setSelectedIndex}
        />
      </ReadingPage>
      <ActionBar hasWideGutters>
        {isAnswered ? (
          <AnswerFeedback
            question={question}
            isCorrect={selectedIndex === question.correct_index}
          />
        ) : (
          <AppText variant="rowDetail" color="muted" align="center">
            {hint}
          </AppText>
        )}
        <Button {...(isAnswered ? continueButton : checkButton)} />
        {isAnswered && <DoubleTapGuard />}
      </ActionBar>
    </>
  );
}
