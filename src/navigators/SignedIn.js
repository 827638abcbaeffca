import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { QueryClientProvider } from "@tanstack/react-query";
import { useEffect, useMemo, useState } from "react";
import { usePalette } from "../assets/theme";
import { FrameContext } from "../components/Screen";
import { useFrame } from "../hooks/locations/useFrame";
import { useLinkTarget } from "../hooks/locations/useLinks";
import { useConnection, VisitContext } from "../hooks/useConnection";
import { hideVisitToast } from "../hooks/useFeedback";
import { useShowRoute } from "../hooks/useShownRoute";
import { reportScreen } from "../platform/crashReports";
import { screenLayout, stackOptions } from "../platform/stacking";
import { openTarget } from "./links";
import { routes } from "./routes";
import { Tabs } from "./Tabs";

const Stack = createNativeStackNavigator();
const PREFETCH_DELAY = 600;
const NO_TITLE = { enabled: false };

const Framed = ({ children }) => (
  <FrameContext value={useFrame()}>{children}</FrameContext>
);

function useNavigationTheme() {
  const palette = usePalette();
  return useMemo(() => {
    const base = palette.dark ? DarkTheme : DefaultTheme;
    return {
      ...base,
      colors: {
        ...base.colors,
        primary: palette.accent,
        background: palette.page,
        card: palette.card,
      },
    };
  }, [palette]);
}

function LinkFollower({ navigation, ready }) {
  useLinkTarget(useConnection().code, ready, (link) =>
    openTarget(navigation, link),
  );
  return null;
}

function Navigation() {
  const navigation = useNavigationContainerRef();
  const [ready, setReady] = useState(false);
  const showRoute = useShowRoute();
  const noteScreen = () => {
    const { name, params } = navigation.getCurrentRoute();
    reportScreen(name);
    showRoute({ name, id: params?.id });
  };
  const stack = useMemo(
    () => (
      <Stack.Navigator
        screenOptions={{ headerShown: false, ...stackOptions }}
        screenLayout={screenLayout}
      >
        <Stack.Screen name="Tabs" component={Tabs} />
        {Object.entries(routes).map(([name, screen]) => (
          <Stack.Screen key={name} name={name} getComponent={screen} />
        ))}
      </Stack.Navigator>
    ),
    [],
  );
  return (
    <NavigationContainer
      ref={navigation}
      theme={useNavigationTheme()}
      documentTitle={NO_TITLE}
      onStateChange={noteScreen}
      onReady={() => {
        noteScreen();
        setReady(true);
      }}
    >
      {stack}
      <LinkFollower navigation={navigation} ready={ready} />
    </NavigationContainer>
  );
}

// Mounted afresh for each visit to a location, with that visit's connection and cache.
export function SignedIn(props) {
  const [visit] = useState(props);

  useEffect(() => {
    const timer = setTimeout(visit.connection.prefetch, PREFETCH_DELAY);
    return () => {
      clearTimeout(timer);
      hideVisitToast();
    };
  }, [visit]);

  return (
    <VisitContext value={visit}>
      <QueryClientProvider client={visit.cache.client}>
        <Framed>
          <Navigation />
        </Framed>
      </QueryClientProvider>
    </VisitContext>
  );
}
