import { StackActions } from "@react-navigation/native";

const TARGET_ROUTES = {
  task: "Task",
  event: "Event",
  room: "Room",
  application: "Application",
  file: "File",
  note: "Note",
  user: "Users",
};

export function openTarget(navigation, { targetType, targetId }) {
  const name = TARGET_ROUTES[targetType];
  const current = navigation.getCurrentRoute();
  if (name && !(current.name === name && current.params?.id === targetId))
    navigation.dispatch(StackActions.push(name, { id: targetId }));
}
