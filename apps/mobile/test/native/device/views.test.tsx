import { describe, expect, jest, test } from "@jest/globals"
import { act, fireEvent, render, renderHook, screen, waitFor } from "@testing-library/react-native"
import { createRef } from "react"
import type { PdfViewHandle } from "@/components/device/pdf-view-types"
import type { Drawing } from "@/components/device/signature-types"
import { host, phone } from "../doubles/phone"

describe("the camera", () => {
  test("access is checked again on return from Settings", async () => {
    phone.permissions.camera = "blocked"
    const { useCameraAccess } = require("@/hooks/use-camera-access")
    const { result } = await renderHook<any, void>(useCameraAccess)
    await waitFor(() => expect(result.current.access).toBe("blocked"))
    await phone.background()
    phone.permissions.camera = "granted"
    await phone.foreground()
    await waitFor(() => expect(result.current.access).toBe("granted"))
    expect(phone.prompts).toEqual([])
  })

  test("passes on every scan, lights the torch and reports a failure", async () => {
    phone.permissions.camera = "granted"
    const { QrCamera } = require("@/components/device/qr-camera")
    const [onScan, onError] = [jest.fn(), jest.fn()]
    await render(<QrCamera torch onScan={onScan} onError={onError} />)
    await phone.showQr("gate")
    await phone.breakCamera()
    expect(onScan.mock.calls).toEqual([["gate"], ["gate"], ["gate"]])
    expect([phone.torchOn, onError.mock.calls.length]).toEqual([true, 1])
  })
})

describe("the signature pad", () => {
  async function showPad() {
    const { SignatureCanvas } = require("@/components/device/signature-canvas")
    const seen = { drawings: [] as Drawing[], locks: [] as boolean[] }
    await render(
      <SignatureCanvas
        onChange={(drawing: Drawing) => seen.drawings.push(drawing)}
        onDrawingChange={(drawing: boolean) => seen.locks.push(drawing)}
      />,
    )
    return seen
  }

  test("reports a small, real picture after every stroke", async () => {
    const { drawings, locks } = await showPad()
    await phone.drawSignature()
    expect(drawings.map(({ strokes }) => strokes.map(({ length }) => length))).toEqual([
      [40],
      [40, 40],
    ])
    expect(locks).toEqual([true, false, true, false])
    const { png } = drawings[1]!
    const [grey] = (await host.sharp(png).stats()).channels
    expect(grey).toMatchObject({ min: 0, max: 255 })
    expect(grey!.mean).toBeGreaterThan(200)
    expect(png.length).toBeLessThan(8000)
  })

  test("puts the drawing back when the system discards its WebView", async () => {
    jest.spyOn(console, "warn").mockImplementationOnce(() => {})
    const { drawings } = await showPad()
    await phone.drawSignature()
    const before = drawings.at(-1)
    await phone.discardWebView()
    await waitFor(() => expect(phone.padStrokes).toHaveLength(2))
    expect(drawings.at(-1)).toEqual(before)
    await phone.drawSignature([[{ x: 5, y: 5 }]])
    expect(drawings.at(-1)?.strokes).toHaveLength(3)
  })

  test("locks scrolling at the first touch, and frees it if the touch is cancelled", async () => {
    const { locks } = await showPad()
    await fireEvent(screen.getByTestId("web-view"), "touchStart")
    await fireEvent(screen.getByTestId("web-view"), "touchCancel")
    expect(locks).toEqual([true, false])
  })
})

describe("the PDF view", () => {
  async function showPdf(content: string) {
    const { files } = require("@/services/device/files")
    const { PdfView } = require("@/components/device/pdf-view")
    await files.write("a.pdf", new TextEncoder().encode(content))
    const ref = createRef<PdfViewHandle>()
    const on = { onLoad: jest.fn(), onPage: jest.fn(), onReachEnd: jest.fn(), onError: jest.fn() }
    await render(<PdfView ref={ref} uri={await files.uri("a.pdf")} {...on} />)
    await waitFor(() => expect([...on.onLoad.mock.calls, ...on.onError.mock.calls]).toHaveLength(1))
    return { ...on, goToPage: (page: number) => act(async () => ref.current!.goToPage(page)) }
  }
  const pdfOf = (pages: number) => `%PDF-1.4\n<< /Type /Pages /Count ${pages} >>\n%%EOF`

  test("a one-page file is read once it has loaded", async () => {
    expect((await showPdf(pdfOf(1))).onReachEnd).toHaveBeenCalledTimes(1)
  })

  test("a 200-page file ends on its last page, once", async () => {
    const { onLoad, onReachEnd } = await showPdf(pdfOf(200))
    expect(onLoad).toHaveBeenCalledWith(200)
    await phone.scrollPdf(199)
    expect(onReachEnd).not.toHaveBeenCalled()
    for (const page of [200, 3, 200]) await phone.scrollPdf(page)
    expect(onReachEnd).toHaveBeenCalledTimes(1)
  })

  test("short last pages, which never become current, are reached page by page", async () => {
    phone.shortLastPages = 2
    const { onPage, onReachEnd, goToPage } = await showPdf(pdfOf(5))
    await goToPage(4)
    expect(phone.openPdf?.page).toBe(3)
    expect(onPage).toHaveBeenLastCalledWith(4)
    expect(onReachEnd).not.toHaveBeenCalled()
    await goToPage(5)
    expect(onReachEnd).toHaveBeenCalledTimes(1)
    await phone.scrollPdf(2)
    expect(onPage).toHaveBeenLastCalledWith(2)
  })

  test("a broken file never ends", async () => {
    const { onError, onReachEnd, goToPage } = await showPdf("<html>Wi-Fi login</html>")
    await goToPage(1)
    expect(onError).toHaveBeenCalledTimes(1)
    expect(onReachEnd).not.toHaveBeenCalled()
  })
})

test("the date picker gives the day chosen, even just after midnight in summer", async () => {
  const { DatePickerButton } = require("@/components/device/date-picker-button")
  const onPick = jest.fn()
  await render(
    <DatePickerButton label="Choose date" value={null} max="2026-07-15" onPick={onPick} />,
  )
  await fireEvent.press(screen.getByRole("button", { name: "Choose date" }))
  await phone.pickDate("2026-07-15")
  expect(new Date("2026-07-15T00:30").toISOString()).toMatch(/^2026-07-14/)
  expect(onPick.mock.calls).toEqual([["2026-07-15"]])
  expect(phone.datePicker).toBeNull()
})

test("haptics never throw", async () => {
  const { haptics } = require("@/services/device/haptics")
  await act(async () => haptics.success())
  phone.hapticsBroken = true
  await act(async () => haptics.failure())
  expect(phone.haptics).toEqual(["success"])
})
