// Sockets that do only what a test scripts.
export function createFakeSockets() {
  const opened = [];
  function openSocket() {
    const socket = {
      sent: [],
      closed: false,
      send: (text) => socket.sent.push(JSON.parse(text)),
      close: () => void (socket.closed = true),
      emit: (frame) => socket.onmessage({ data: JSON.stringify(frame) }),
      drop: (code = 1006) => socket.onclose({ code }),
      accept() {
        socket.onopen();
        socket.emit({ type: "ready" });
      },
    };
    opened.push(socket);
    return socket;
  }
  return { opened, openSocket };
}
