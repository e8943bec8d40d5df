import { useState } from "react";
import { postAnswers, surveyRead } from "../../api/surveys";
import Button from "../../components/Button";
import EmptyState from "../../components/EmptyState";
import Page from "../../components/Page";
import ReadStatus from "../../components/ReadStatus";
import { useRead } from "../../hooks/useRead";
import { useWrite } from "../../hooks/useWrite";
import { useGoBack } from "../../navigation/useGoBack";
import common from "../../strings/common";
import words from "../../strings/surveys";
import SurveyForm from "./SurveyForm";

export default function SurveyScreen({ route }) {
  const { id } = route.params;
  const read = useRead(surveyRead(id));
  const goBack = useGoBack();
  const [reply, setReply] = useState();
  const submit = useWrite(async (answers) => setReply(await postAnswers(id, answers)));
  const survey = read.data;

  // After a lost reply, the survey itself says that the answers arrived.
  const isAnswered = reply || survey?.answered;
  if (isAnswered || survey?.closed || read.error?.status === 404) {
    const message = reply?.awarded ? common.earned(reply.awarded) : words.received;
    return (
      <Page title={common.surveys} footer={<Button label={common.done} onPress={goBack} />}>
        {isAnswered ? (
          <EmptyState icon="checkmark" tint="good" title={words.thanks} message={message} />
        ) : (
          <EmptyState icon="time-outline" title={words.closedTitle} message={words.closedMessage} />
        )}
      </Page>
    );
  }
  if (survey) return <SurveyForm survey={survey} submit={submit} />;
  return (
    <Page title={common.surveys}>
      <ReadStatus read={read} />
    </Page>
  );
}
