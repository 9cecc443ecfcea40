import { screen, waitFor } from '@testing-library/react-native'
import { AccessibilityInfo, TextInput } from 'react-native'

import { setUpRealServer } from '../real-server'
import { renderApp } from '../render-app'
import { pressButton } from '../user-actions'

const server = setUpRealServer()

async function openScreen(location) {
  const { owner } = await server.runFactory('createBusiness')
  await renderApp(server, { user: owner, location })
}

describe('accessibility', () => {
  it('announces a toast', async () => {
    await openScreen('/assistant-profile')

    await pressButton('Save')

    await waitFor(() => expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Assistant profile saved'))
  })

  it('hides the screen behind a sheet', async () => {
    await openScreen('/settings')

    await pressButton(/^Language/)

    await screen.findByText('Español')
    expect(screen.queryByRole('button', { name: 'Sign out' })).not.toBeOnTheScreen()
  })

  it('focuses the first invalid field after a failed submit', async () => {
    await openScreen('/item-editor')

    await pressButton('Save')

    await waitFor(() => expect(TextInput.prototype.focus.mock.contexts[0].props['aria-label']).toBe('Name'))
  })
})
