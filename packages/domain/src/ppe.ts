import * as z from "zod"
import { phrase } from "./phrase"

export const PPE_ITEMS = [
  "hard_hat",
  "hi_vis",
  "safety_boots",
  "gloves",
  "eye_protection",
  "hearing_protection",
  "dust_mask",
  "harness",
] as const
const ppeItemSchema = z.enum(PPE_ITEMS, `Choose PPE from: ${PPE_ITEMS.join(", ")}.`)
export type PpeItem = z.infer<typeof ppeItemSchema>

/** Each item once, in the order of `PPE_ITEMS`, so that equal lists compare equal. */
export const ppeListSchema = z
  .array(ppeItemSchema)
  .overwrite((items) => PPE_ITEMS.filter((item) => items.includes(item)))

export const PPE_NAMES: Record<PpeItem, string> = {
  hard_hat: phrase("Hard hat"),
  hi_vis: phrase("Hi-vis"),
  safety_boots: phrase("Safety boots"),
  gloves: phrase("Gloves"),
  eye_protection: phrase("Eye protection"),
  hearing_protection: phrase("Ear protection"),
  dust_mask: phrase("Dust mask"),
  harness: phrase("Harness"),
}

/** SVG paths on a 64 by 64 grid. Fill them with the even-odd rule. */
export const PPE_PICTURES: Record<PpeItem, string> = {
  hard_hat:
    "M9 42v-4a23 23 0 0 1 13-20.7V31h3V14a3 3 0 0 1 3-3h8a3 3 0 0 1 3 3v17h3V17.3A23 23 0 0 1 55 38v4ZM6 45h52a3.5 3.5 0 0 1 0 7H6a3.5 3.5 0 0 1 0-7Z",
  hi_vis:
    "M16 6h8l6.5 18v34H10V30q7-5 6-24ZM48 6h-8l-6.5 18v34H54V30q-7-5-6-24ZM13 37v4h15v-4h-5V16h-3.5v21ZM13 47v4h15v-4ZM51 37v4H36v-4h5V16h3.5v21ZM36 47v4h15v-4Z",
  safety_boots:
    "M9 9h23v6h-7v3h7v4h-7v3h7.5q2 5 9.5 7.5Q38 38 38 46H7q-1-10 2-18ZM45 33.5Q59 36 59 46H41q0-7 4-12.5ZM6 49h54v7H28l-2-3h-5v3H6Z",
  gloves:
    "M21 48 8.5 33a3.6 3.6 0 0 1 5.3-4.8L20 34V13a3.2 3.2 0 0 1 6.4 0v15h2V8a3.2 3.2 0 0 1 6.4 0v20h2V11a3.2 3.2 0 0 1 6.4 0v18h2V18a3 3 0 0 1 6 0v19q0 7-4.2 11ZM20 51h28v9H20Z",
  eye_protection:
    "M14 18h36q8 0 8 8h4v9h-4q0 12-12 12-7 0-10-6-4-6-8 0-3 6-10 6Q6 47 6 35H2v-9h4q0-8 8-8ZM15 23q-4 0-4 4v8q0 7 7 7 4 0 6-4 8-11 16 0 2 4 6 4 7 0 7-7v-8q0-4-4-4Z",
  hearing_protection:
    "M10 28a22 22 0 0 1 44 0h-5a17 17 0 0 0-34 0ZM13 33v22Q4 54 4 44t9-11ZM15.5 34a3.5 3.5 0 0 1 7 0v20a3.5 3.5 0 0 1-7 0ZM51 33v22q9-1 9-11t-9-11ZM48.5 34a3.5 3.5 0 0 0-7 0v20a3.5 3.5 0 0 0 7 0Z",
  dust_mask:
    "M32 12q5 0 9 6 4 5 10 8v14Q44 54 32 54T13 40V26q6-3 10-8 4-6 9-6ZM32 29a8 8 0 0 0 0 16 8 8 0 0 0 0-16ZM32 33a4 4 0 0 0 0 8 4 4 0 0 0 0-8ZM11 26 2 18v4.5l9 8ZM11 36l-9 3v3.5l9-3ZM53 26l9-8v4.5l-9 8ZM53 36l9 3v3.5l-9-3Z",
  harness:
    "M12 4h8l12 13L44 4h8L36.5 21.5 46 33h-8l-6-7-6 7h-8l9.5-11.5ZM14 35h36v6H14ZM29 36.5v3h6v-3ZM14 43h16.5L25 61 8 55ZM17 47l-3 6 8.5 3 2.7-9ZM50 43H33.5L39 61l17-6ZM47 47l3 6-8.5 3-2.7-9Z",
}
