import { expect, test } from "@jest/globals"
import { fireEvent, screen } from "@testing-library/react-native"
import { phone } from "../doubles/phone"
import { localServer } from "./local-server"

const server = localServer((_received, response) => response.end("pong"))

/** A two-screen app that starts as ours does, to show that the phone can run one more than once. */
function tinyApp() {
  const { registerRootComponent } = require("expo")
  const { NavigationContainer } = require("@react-navigation/native")
  const { Button, Text } = require("react-native")
  const Stack = require("@react-navigation/native-stack").createNativeStackNavigator()
  const First = ({ navigation }: any) => (
    <Button title="Next" onPress={() => navigation.navigate("Second")} />
  )
  const Second = () => <Text>Arrived</Text>
  registerRootComponent(() => (
    <NavigationContainer>
      <Stack.Navigator>
        <Stack.Screen name="First" component={First} />
        <Stack.Screen name="Second" component={Second} />
      </Stack.Navigator>
    </NavigationContainer>
  ))
}

test("an app starts afresh after a kill, on the same phone and network", async () => {
  phone.entry = tinyApp
  await phone.launch()
  await fireEvent.press(screen.getByText(/next/i))
  expect(screen.getByText("Arrived")).toBeOnTheScreen()

  await phone.setAirplaneMode(true)
  await phone.kill()
  await phone.launch()
  expect(screen.queryByText("Arrived")).toBeNull()
  await fireEvent.press(screen.getByText(/next/i))
  expect(screen.getByText("Arrived")).toBeOnTheScreen()

  await expect(fetch(server.url)).rejects.toThrow(/fetch failed/)
  await phone.setAirplaneMode(false)
  expect(await (await fetch(server.url)).text()).toBe("pong")
})
