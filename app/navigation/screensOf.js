import Gate from "./Gate";

/** The `Screen` elements of some routes, each behind its gate. */
export function screensOf(Screen, routes) {
  return routes.map(({ name, load, needs, title, options }) => (
    <Screen
      key={name}
      name={name}
      getComponent={load}
      options={options}
      layout={
        needs === "account" || needs === "card"
          ? ({ children }) => (
              <Gate needs={needs} title={title}>
                {children}
              </Gate>
            )
          : undefined
      }
    />
  ));
}
