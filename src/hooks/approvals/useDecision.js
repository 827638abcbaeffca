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
  const { keep } = useDraftKeeper(name);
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
// It can be closed while an answer is awaited, and the outcome then comes as a toast.
export function useDecision(application, onDecided, moveOn) {
  const me = useMe();
  const toast = useToast();
  const connection = useConnection();
  const comment = useComment(application);
  const [asked, setAsked] = useState(null);
  const [problem, setProblem] = useState({});
  const [overtaken, setOvertaken] = useState(false);
  const sent = useRef([]);
  const dismissed = useRef(false);
  const write = useApplicationWrite({
    quiet: true,
    send: (request, decision) => decide(request, me, application.id, decision),
  });
  const isOpenStep =
    Boolean(asked) && may("decide", me, application, asked.step);

  function ask(decision) {
    dismissed.current = false;
    // One decision at a time: the one under way is shown again.
    if (write.busy) {
      setAsked(sent.current.at(-1));
      return;
    }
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
      decision: asked.decision,
      step: asked.step,
      comment: comment.latest(),
    });
    setProblem({ comment: fields?.comment });
    if (fields) return;
    sent.current.push(value);
    const { failure, succeeded, result } = await write.run(value);
    // The screen may have been left by now, and the comment would count as unsent for good.
    if (succeeded) comment.discard();
    if (failure) setProblem({ failure });
    if (!dismissed.current) return;
    if (failure) toast.failure({ code: failure }, "approvals");
    if (succeeded) onDecided(value.decision, may("decide", me, result));
  }

  function settle() {
    setAsked(null);
    if (isOpenStep || dismissed.current) return;
    if (!sent.current.some((each) => isRecorded(me, application, each))) {
      setOvertaken(true);
      return;
    }
    const isMineAgain = may("decide", me, application);
    onDecided(asked.decision, isMineAgain);
    if (!isMineAgain) moveOn();
  }

  return {
    ask,
    overtaken,
    comment,
    dialog: asked && {
      decision: asked.decision,
      visible: !asked.closed && (write.busy || isOpenStep),
      busy: write.busy,
      comment: comment.text,
      problem,
      onComment(text) {
        comment.set(asked.step, text);
        if (problem.comment) setProblem({});
      },
      onConfirm: confirm,
      onClose() {
        dismissed.current = write.busy;
        setAsked({ ...asked, closed: true });
      },
      onGone: settle,
    },
  };
}
