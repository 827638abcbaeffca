import { useEffect, useRef, useState, useSyncExternalStore } from "react";
import { noAnswer } from "../../api/failure";
import { decide } from "../../libs/approvals/actions";
import { isRecorded, may, newDecision } from "../../rules/applications";
import { validate } from "../../rules/fields";
import { useConnection, useMe } from "../useConnection";
import { useDraftKeeper } from "../useDraft";
import { useToast } from "../useFeedback";
import { useApplicationWrite } from "./useApplicationWrite";

// A comment stays on the device until the application shows it as sent, or its author discards it.
function useComment(application) {
  const me = useMe();
  const { drafts } = useConnection();
  const name = `application-comment:${application.id}`;
  const keep = useDraftKeeper(name);
  const kept = useSyncExternalStore(drafts.subscribe, () => drafts.get(name));
  const isSent = Boolean(kept) && isRecorded(me, application, kept);
  useEffect(() => {
    if (isSent) keep(undefined);
  }, [isSent, keep]);
  return {
    text: kept && !isSent ? kept.comment : "",
    latest: () => drafts.get(name)?.comment ?? "",
    set: (step, comment) =>
      keep(comment.trim() ? { step, comment } : undefined),
    discard: () => keep(undefined),
  };
}

// The dialog is about one step, and closes when the application leaves that step, whoever moved it.
// Only then is the outcome read from the record, so a reply, a lost reply and a race all end the same way.
export function useDecision(application, onDecided) {
  const me = useMe();
  const toast = useToast();
  const connection = useConnection();
  const comment = useComment(application);
  const [asked, setAsked] = useState(null);
  const [problem, setProblem] = useState({});
  const [overtaken, setOvertaken] = useState(false);
  const sent = useRef([]);
  const write = useApplicationWrite({
    quiet: true,
    send: (request, decision) => decide(request, me, application.id, decision),
  });
  const isOpenStep =
    Boolean(asked) && may("decide", me, application, asked.step);

  function ask(decision) {
    if (!connection.isOnline()) {
      connection.checkOnline();
      toast.failure(noAnswer());
      return;
    }
    sent.current = [];
    setProblem({});
    setOvertaken(false);
    setAsked({ decision, step: application.currentStep });
  }

  async function confirm() {
    const { value, fields } = validate(newDecision, {
      ...asked,
      comment: comment.latest(),
    });
    setProblem({ comment: fields?.comment });
    if (fields) return;
    sent.current.push(value);
    const { failure, succeeded } = await write.run(value);
    // The screen may have been left by now, and the comment would count as unsent for good.
    if (succeeded) comment.discard();
    if (failure) setProblem({ failure });
  }

  function settle() {
    setAsked(null);
    if (isOpenStep) return;
    if (sent.current.some((each) => isRecorded(me, application, each)))
      onDecided(asked.decision, may("decide", me, application));
    else setOvertaken(true);
  }

  return {
    ask,
    overtaken,
    comment,
    dialog: asked && {
      decision: asked.decision,
      visible: write.busy || (isOpenStep && !asked.closed),
      busy: write.busy,
      comment: comment.text,
      problem,
      onComment(text) {
        comment.set(asked.step, text);
        if (problem.comment) setProblem({});
      },
      onConfirm: confirm,
      onClose() {
        if (!write.busy) setAsked({ ...asked, closed: true });
      },
      onGone: settle,
    },
  };
}
