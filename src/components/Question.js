import { useState } from "react";
import { Dialog } from "./Dialog";
import { Icon } from "./Icon";
import { Row } from "./Row";
import { Sheet } from "./Sheet";
import { Tile } from "./Tile";

// A dialog, or with `options` a sheet. It answers once it has left the screen.
export function Question({ options, value, onAnswer, ...question }) {
  const [answer, setAnswer] = useState(null);
  const overlay = {
    visible: !answer,
    onClose: () => setAnswer({}),
    onGone: () => onAnswer(answer?.value),
  };
  if (!options)
    return (
      <Dialog
        {...question}
        {...overlay}
        onConfirm={() => setAnswer({ value: true })}
      />
    );
  return (
    <Sheet title={question.title} {...overlay}>
      {options.map((option) => (
        <Row
          key={String(option.value)}
          firstTapOnly
          title={option.title}
          subtitle={option.subtitle}
          color={option.danger ? "danger" : undefined}
          selected={option.value === value}
          leading={
            option.icon && (
              <Tile
                icon={option.icon}
                tone={option.danger ? "danger" : "soft"}
              />
            )
          }
          trailing={
            option.value === value && (
              <Icon name="checkmark" color="accentText" />
            )
          }
          onPress={() => setAnswer({ value: option.value })}
        />
      ))}
    </Sheet>
  );
}
