import { useCallback, useState } from "react";
import { useT } from "../../assets/locales";
import { MessageRow } from "../../components/chat/MessageRow";
import { MessageSheet } from "../../components/chat/MessageSheet";
import { useMessageActions, useOpenLink } from "../../hooks/chat/useComposer";
import { useToday } from "../../hooks/useNow";
import { usePeople } from "../../hooks/usePeople";
import { isReadBy } from "../../rules/chat";
import { Attachment } from "../files/Attachment";

// The wiring that every list of bubbles shares: how to draw a row, and the sheet that a row opens.
export function useMessageRows({ data: room, reads, gone }, highlightedId) {
  const t = useT();
  const today = useToday();
  const people = usePeople();
  const onLink = useOpenLink();
  const actions = useMessageActions();
  const [chosen, setChosen] = useState();
  const { find, myId } = people;
  const isPair = room?.isPair;

  const renderRow = useCallback(
    ({ item: { key, ...row } }) => {
      const { message } = row;
      const mine = message.senderId === myId;
      const count =
        mine &&
        reads?.filter((read) => read.userId !== myId && isReadBy(read, message))
          .length;
      return (
        <MessageRow
          {...row}
          {...{ mine, today, onLink, Attachment }}
          senderName={find(message.senderId).displayName}
          receipt={
            count > 0 && t(isPair ? "chat.read" : "chat.readBy", { count })
          }
          highlighted={Boolean(highlightedId) && message.id === highlightedId}
          onOptions={setChosen}
        />
      );
    },
    [find, myId, reads, isPair, highlightedId, today, onLink, t],
  );

  const sheet = chosen && (
    <MessageSheet
      {...{ reads, people, today, actions }}
      message={chosen}
      canResend={!gone}
      onGone={() => setChosen(undefined)}
    />
  );
  return { renderRow, sheet };
}
