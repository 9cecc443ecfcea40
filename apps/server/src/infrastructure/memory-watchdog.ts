// Kills the task process when it takes too much memory, because its heap limit does not cover buffers.
// It runs in a thread of its own, since a task blocks the main thread.
const MAX_RSS_BYTES = 1024 ** 3
const CHECK_INTERVAL_MS = 50

setInterval(() => {
  if (process.memoryUsage.rss() > MAX_RSS_BYTES) {
    process.kill(process.pid, 'SIGKILL')
  }
}, CHECK_INTERVAL_MS)
