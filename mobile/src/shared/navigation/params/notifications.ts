export type NotificationParams = {
  Inbox: undefined;
};
