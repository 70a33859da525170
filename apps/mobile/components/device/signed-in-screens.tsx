// A phone has every screen in its one bundle.
export { SignedInApp as SignedInScreens } from "@/navigation/signed-in-app"
