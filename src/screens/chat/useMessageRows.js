import { useCallback, useState } from "react";
import { MessageRow } from "../../components/chat/MessageRow";
import { MessageSheet } from "../../components/chat/MessageSheet";
import { useMessageActions } from "../../hooks/chat/useComposer";
import { useToday } from "../../hooks/useNow";
import { useOpenLink } from "../../hooks/useOpenLink";
import { usePeople } from "../../hooks/usePeople";
import { isReadBy } from "../../rules/chat";
import { Attachment } from "../files/Attachment";

// The wiring that every list of bubbles shares: how to draw a row, and the sheet that a row opens.
export function useMessageRows({ data: room, reads, gone }, highlightedId) {
  const today = useToday();
  const people = usePeople();
  const onLink = useOpenLink();
  const actions = useMessageActions();
  const [chosen, setChosen] = useState();
  const { find, myId } = people;
  const inPair = room?.isPair;

  const renderRow = useCallback(
    ({ item: { key, ...row } }) => {
      const { message } = row;
      const mine = message.senderId === myId;
      const readCount =
        mine &&
        reads?.filter((read) => read.userId !== myId && isReadBy(read, message))
          .length;
      return (
        <MessageRow
          {...row}
          {...{ mine, readCount, inPair, today, onLink, Attachment }}
          senderName={find(message.senderId).displayName}
          highlighted={Boolean(highlightedId) && message.id === highlightedId}
          onOptions={setChosen}
        />
      );
    },
    [find, myId, reads, inPair, highlightedId, today, onLink],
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
