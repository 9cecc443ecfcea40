const CSV_TEXT = 'Nombre;Teléfono;Ciudad\nTeo Vidal;55 5555 0101;CDMX\nElena Cruz;55 5555 0170;Puebla\nRosa Gil;5,21556E+12;León\nMario Paz;5550;Toluca'

async function chooseImportFile({ page, t, pressButton }) {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), pressButton(t('customerImport:chooseFile'))])
  await fileChooser.setFiles({ name: 'clientes.csv', mimeType: 'text/csv', buffer: Buffer.from(CSV_TEXT) })
  await page.getByText('Rosa Gil').waitFor()
}

export const SCENES = [
  { name: 'customer-editor', location: '/customer-editor', prepareScene: ({ t, pressButton }) => pressButton(t('customers:addDetail')) },
  { name: 'customer-import', location: '/customer-import' },
  { name: 'customer-import-preview', location: '/customer-import', prepareScene: chooseImportFile },
]
