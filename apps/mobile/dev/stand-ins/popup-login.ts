const CLOSE_CHECK_INTERVAL_MS = 300

/** A browser cannot follow the app's URL scheme, so the dev console's login page posts its result to the opener. */
export function openPopupLogin(url: string): Promise<string | null> {
  const popup = window.open(url, 'login', 'width=480,height=640')
  let resultUrl: string | null = null

  function receiveResult(event: MessageEvent<string>): void {
    if (event.source === popup) {
      resultUrl = event.data
      popup?.close()
    }
  }

  window.addEventListener('message', receiveResult)
  return new Promise((resolve) => {
    const timer = setInterval(() => {
      if (!popup || popup.closed) {
        clearInterval(timer)
        window.removeEventListener('message', receiveResult)
        resolve(resultUrl)
      }
    }, CLOSE_CHECK_INTERVAL_MS)
  })
}
