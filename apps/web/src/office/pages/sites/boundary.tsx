import { type Boundary, formatBoundarySize, geofenceFor, outlineOf, SECOND_MS } from "@cwc/domain"
import clsx from "clsx"
import { LocateFixed } from "lucide-react"
import { type ReactElement, useEffect, useState } from "react"
import { useFormContext, useWatch } from "react-hook-form"
import { TaskButton } from "../../ui/buttons"
import { Field, FileField, MenuField } from "../../ui/fields"
import { Muted, PANEL, Row } from "../../ui/layout"
import { type BoundaryInput, boundaryInputSchema } from "./boundary-input"

export function BoundaryFigure({ boundary }: { boundary: Boundary }): ReactElement {
  const outline = outlineOf(boundary)
  const { lat, lng } = geofenceFor(boundary)
  return (
    <figure className={clsx(PANEL, "flex flex-wrap items-center gap-6 py-4")}>
      <svg
        role="img"
        aria-label="The boundary's outline, with north at the top"
        viewBox={`0 0 ${outline.widthM} ${outline.heightM}`}
        className="h-28 w-40 overflow-visible fill-muted stroke-foreground"
      >
        <path
          d={outline.rings.map((ring) => `M${ring.join(" ")}Z`).join("")}
          fillRule="evenodd"
          strokeWidth={2}
          strokeLinejoin="round"
          vectorEffect="non-scaling-stroke"
        />
      </svg>
      <figcaption className="font-semibold">
        {formatBoundarySize(outline)}
        <Muted>
          Centred on {lat.toFixed(5)}, {lng.toFixed(5)}
        </Muted>
      </figcaption>
    </figure>
  )
}

/** A desktop's guess can be miles out, and a misplaced boundary signs people off the fire list. */
const ROUGHEST_FIX_M = 100

async function findPosition(): Promise<string> {
  const { coords } = await new Promise<GeolocationPosition>((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(
      resolve,
      () => reject(new Error("This browser gave no position. Allow location, or type the point.")),
      { enableHighAccuracy: true, timeout: 20 * SECOND_MS },
    ),
  )
  if (coords.accuracy > ROUGHEST_FIX_M) {
    throw new Error(
      `That position could be ${Math.round(coords.accuracy)} m out. Try on a phone outdoors, or type the point.`,
    )
  }
  return `${coords.latitude.toFixed(6)}, ${coords.longitude.toFixed(6)}`
}

/** A form's `boundary`, with the outline that it would give. */
export function BoundaryFields(): ReactElement {
  const { setValue, clearErrors } = useFormContext()
  const { source, point, radius, file }: BoundaryInput = useWatch({ name: "boundary" })
  const [preview, setPreview] = useState<Boundary>()
  useEffect(() => {
    let isCurrent = true
    void boundaryInputSchema
      .safeParseAsync({ source, point, radius, file })
      .then(({ data }) => isCurrent && setPreview(data))
    return () => {
      isCurrent = false
    }
  }, [source, point, radius, file])
  async function standHere(): Promise<void> {
    setValue("boundary.point", await findPosition(), { shouldDirty: true })
    clearErrors("boundary.point")
  }
  return (
    <>
      <MenuField
        name="boundary.source"
        label="Boundary"
        options={{ circle: "A circle round a point", file: "An outline from a GeoJSON file" }}
        hint="Workers who leave it are signed out, so take in the whole site and its assembly point."
      />
      {source === "circle" && (
        <>
          <Field
            name="boundary.point"
            label="Centre of the site"
            hint="Latitude and longitude, as a map app copies them: 53.7915, -1.5385"
          />
          <Row>
            <TaskButton run={standHere}>
              <LocateFixed size={18} />
              Use where I am standing
            </TaskButton>
          </Row>
          <Field name="boundary.radius" label="Radius in metres" inputMode="numeric" />
        </>
      )}
      <div hidden={source !== "file"}>
        <FileField name="boundary.file" label="GeoJSON file" accept=".geojson,.json" />
      </div>
      {preview && <BoundaryFigure boundary={preview} />}
    </>
  )
}
