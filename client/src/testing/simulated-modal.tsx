import { createContext, useContext, useLayoutEffect, useState } from "react";
import { Platform, View, type ModalProps } from "react-native";

const Presenter = createContext({ isPresenting: false });

/** iOS lets the app, and each modal, present one modal at a time. It refuses another, which then never shows. */
export default function SimulatedModal({ children, ...props }: ModalProps) {
  const presenter = useContext(Presenter);
  const [self] = useState({ isPresenting: false });
  const [isRefused] = useState(Platform.OS === "ios" && presenter.isPresenting);
  useLayoutEffect(() => {
    if (isRefused) return;
    presenter.isPresenting = true;
    return () => void (presenter.isPresenting = false);
  }, [presenter, isRefused]);
  return <View {...props}>{isRefused ? null : <Presenter value={self}>{children}</Presenter>}</View>;
}
