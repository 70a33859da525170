import { LANGUAGES } from "@cwc/domain"
import { expect, test } from "@playwright/test"
import { findCutOff, withLargeText } from "./support/audit"
import { tourTheApp } from "./support/tour"

// accessibility.spec.ts does the same for English.
for (const locale of LANGUAGES.filter((language) => language !== "en")) {
  test(`every screen fits 320 wide at 200% text in ${locale}`, async () => {
    test.setTimeout(300_000)
    const faults: string[] = []
    await tourTheApp(
      async (name, page) => {
        const cut = await withLargeText(page, () => findCutOff(page))
        faults.push(...cut.map((fault) => `${name}: ${fault}`))
      },
      { locale },
    )
    expect(faults).toEqual([])
  })
}
