import { eventually, openTab, phone, press, sampleFiles, see, server } from "./app"

export const RAMS_TITLE = "Working at height"

/** A worker whose site has one RAMS, of three pages, that they have not signed. */
export async function seedWithRams() {
  const company = await server.addCompany()
  const worker = await company.addWorker()
  const rams = await company.addDocument(await sampleFiles().samplePdf(), { title: RAMS_TITLE })
  const site = await company.addSite([worker], { ramsDocIds: [rams.id] })
  return { company, worker, rams, site }
}

/** The key in `phone.files` of a PDF that the app has downloaded, once it has. */
export const downloaded = (fileUrl: string) =>
  eventually(() => {
    const path = [...phone.files.keys()].find((key) => key.endsWith(`${fileUrl}.pdf`))
    if (!path) throw new Error(`${fileUrl} has not been downloaded`)
    return path
  })

export async function openRams() {
  await openTab("Documents")
  await press(new RegExp(`^${RAMS_TITLE}`))
}

/** From an open, pending document as far as the question. */
export async function readAndDraw() {
  await see(/^Page 1 of/)
  await phone.scrollPdf()
  await press("Read and sign")
  await see("Sign here")
  await phone.drawSignature()
  await press("Continue")
}

export async function signRams() {
  await openRams()
  await readAndDraw()
  await press("Confirm and sign")
  await see(/^Signed \d/)
}
