const wording = (t, key, values) =>
  t.has(`notifications.${key}`) ? t(`notifications.${key}`, values) : undefined;

export const kindName = (t, kind) =>
  wording(t, `kinds.${kind}`) ?? t("notifications.kinds.system");

export const notificationSentence = (t, { kind, reason, actorName }) =>
  wording(t, `rows.${kind}.${reason}`, {
    name: actorName ?? t("common.people.unknown"),
  }) ?? kindName(t, kind);

export const alertSentence = (t, { kind, reason, title }) =>
  wording(t, `alerts.${kind}.${reason}`) ?? title;
