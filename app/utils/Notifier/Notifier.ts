type Notice = {id: string; title: string; body: string; at: number};

/** Local notifications. Scheduling an id again replaces its notice. */
export type Notifier = {
  schedule: (notice: Notice) => Promise<void>;
  cancel: (id: string) => Promise<void>;
  requestPermission: () => Promise<boolean>;
};
