use crewgrid_api::config::{Config, Variables};

pub const DEFAULT_DATABASE_URL: &str = "postgres:///crewgrid_dev";

const DEFAULT_VARIABLES: [(&str, &str); 7] = [
    ("DATABASE_URL", DEFAULT_DATABASE_URL),
    (
        "JWT_SECRET",
        "crewgrid-development-secret-not-for-production",
    ),
    ("API_URL", "http://localhost:8080"),
    ("APP_URL", "http://localhost:8081"),
    ("BIND_ADDRESS", "0.0.0.0:8080"),
    ("CORS_ORIGINS", "*"),
    ("HTTP_WORKER_COUNT", "1"),
];

/// Reads the environment, with a development default for each required variable.
pub fn read_dev_config() -> anyhow::Result<Config> {
    let mut variables = Variables::from_environment();
    for (name, value) in DEFAULT_VARIABLES {
        variables
            .0
            .entry(name.to_owned())
            .or_insert_with(|| value.to_owned());
    }
    Config::read(&variables)
}

/// Returns the development defaults. Only `DATABASE_URL` is read from the environment.
pub fn read_test_config() -> anyhow::Result<Config> {
    let mut variables = Variables(
        DEFAULT_VARIABLES
            .map(|(name, value)| (name.into(), value.into()))
            .into(),
    );
    variables
        .0
        .extend(std::env::vars().filter(|(name, _)| name == "DATABASE_URL"));
    variables
        .0
        .insert("BIND_ADDRESS".into(), "127.0.0.1:0".into());
    Config::read(&variables)
}
