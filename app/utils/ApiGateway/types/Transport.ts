type Call = {
  method: string;
  url: string;
  headers: Record<string, string>;
  /** JSON, or a file to send as the multipart field `file`. */
  body: string | {file: Blob} | undefined;
  signal: AbortSignal;
  onProgress: () => void;
};

export type Reply = {status: number; text: string; contentType: string};

/** Sends one call. It rejects if no whole reply arrives, or when `signal` aborts. */
export type Transport = (call: Call) => Promise<Reply>;
