use std::{
    collections::HashMap,
    fmt::Display,
    net::{IpAddr, SocketAddr},
    num::{NonZeroU32, NonZeroUsize},
    str::FromStr,
};

use anyhow::{Context, Result, anyhow, ensure};
use ipnet::IpNet;
use lettre::message::Mailbox;
use sqlx::postgres::PgConnectOptions;
use url::Url;

const MIN_JWT_SECRET_BYTES: usize = 32;
/// More connections lower throughput, because their backends evict each other from the CPU cache.
const DEFAULT_POOL_SIZE: u32 = 4;
/// Two instances with this many workers stay below PostgreSQL's default of 100 connections.
const MAX_DEFAULT_WORKER_COUNT: usize = 4;

#[derive(Clone)]
pub struct Config {
    pub database: PgConnectOptions,
    /// Connections for each HTTP worker.
    pub database_pool_size: u32,
    pub http_worker_count: usize,
    pub bind_address: SocketAddr,
    pub jwt_secret: String,
    pub api_url: Url,
    pub app_url: Url,
    /// Origins allowed in addition to that of `app_url`; `*` allows every origin.
    pub cors_origins: Vec<String>,
    pub trusted_proxies: Vec<IpNet>,
    pub news_feed_urls: Vec<Url>,
    pub billing: BillingConfig,
}

#[derive(Clone)]
pub struct BillingConfig {
    pub currency: String,
    /// In whole units of `currency`.
    pub monthly_price: u32,
    /// In whole units of `currency`.
    pub annual_price: u32,
    pub payment_instructions: Option<String>,
}

/// Addresses of the production gateways.
pub struct GatewayConfig {
    pub smtp_url: Url,
    pub mail_from: Mailbox,
    pub media_store_url: Url,
    pub push_webhook_url: Option<Url>,
}

impl Config {
    pub fn read(variables: &Variables) -> Result<Self> {
        let jwt_secret: String = variables.require("JWT_SECRET")?;
        ensure!(
            jwt_secret.len() >= MIN_JWT_SECRET_BYTES,
            "JWT_SECRET must be at least {MIN_JWT_SECRET_BYTES} bytes, got {}",
            jwt_secret.len()
        );
        let core_count = std::thread::available_parallelism()?.get();
        let trusted_proxies: Vec<ProxyNetwork> = variables.get_list("TRUSTED_PROXIES")?;
        let news_feed_urls: Vec<HttpUrl> = variables.get_list("NEWS_FEED_URLS")?;

        Ok(Self {
            database: variables.require("DATABASE_URL")?,
            database_pool_size: variables
                .get("DATABASE_POOL_SIZE")?
                .map_or(DEFAULT_POOL_SIZE, NonZeroU32::get),
            http_worker_count: variables
                .get("HTTP_WORKER_COUNT")?
                .map_or(core_count.min(MAX_DEFAULT_WORKER_COUNT), NonZeroUsize::get),
            bind_address: variables
                .get("BIND_ADDRESS")?
                .unwrap_or(SocketAddr::from(([127, 0, 0, 1], 8080))),
            jwt_secret,
            api_url: variables.require::<HttpUrl>("API_URL")?.0,
            app_url: variables.require::<HttpUrl>("APP_URL")?.0,
            cors_origins: variables.get_list("CORS_ORIGINS")?,
            trusted_proxies: trusted_proxies.into_iter().map(|proxy| proxy.0).collect(),
            news_feed_urls: news_feed_urls.into_iter().map(|url| url.0).collect(),
            billing: BillingConfig::read(variables)?,
        })
    }

    /// Returns the web version's address for `path`, which starts with a slash.
    pub fn build_app_link(&self, path: &str) -> String {
        format!("{}{path}", self.app_url.as_str().trim_end_matches('/'))
    }
}

impl BillingConfig {
    fn read(variables: &Variables) -> Result<Self> {
        let currency: String = variables.get("PREMIUM_CURRENCY")?.unwrap_or("USD".into());
        ensure!(
            currency.len() == 3 && currency.bytes().all(|byte| byte.is_ascii_uppercase()),
            "PREMIUM_CURRENCY must be an ISO 4217 code such as USD, got {currency}"
        );
        Ok(Self {
            currency,
            monthly_price: variables.get("PREMIUM_MONTHLY_PRICE")?.unwrap_or(199),
            annual_price: variables.get("PREMIUM_ANNUAL_PRICE")?.unwrap_or(1990),
            payment_instructions: variables.get("PAYMENT_INSTRUCTIONS")?,
        })
    }
}

impl GatewayConfig {
    pub fn read(variables: &Variables) -> Result<Self> {
        Ok(Self {
            smtp_url: variables.require("SMTP_URL")?,
            mail_from: variables.require("MAIL_FROM")?,
            media_store_url: variables.require("MEDIA_STORE_URL")?,
            push_webhook_url: variables
                .get::<HttpUrl>("PUSH_WEBHOOK_URL")?
                .map(|url| url.0),
        })
    }
}

/// Configuration values by name. An empty value counts as unset.
#[derive(Default)]
pub struct Variables(pub HashMap<String, String>);

impl Variables {
    pub fn from_environment() -> Self {
        Self(std::env::vars().collect())
    }

    pub fn require<T: FromStr<Err: Display>>(&self, name: &str) -> Result<T> {
        self.get(name)?
            .with_context(|| format!("{name} is not set"))
    }

    fn get<T: FromStr<Err: Display>>(&self, name: &str) -> Result<Option<T>> {
        let value = self.0.get(name).filter(|value| !value.trim().is_empty());
        value.map(|value| parse_value(name, value)).transpose()
    }

    fn get_list<T: FromStr<Err: Display>>(&self, name: &str) -> Result<Vec<T>> {
        let list: String = self.get(name)?.unwrap_or_default();
        list.split(',')
            .filter(|item| !item.trim().is_empty())
            .map(|item| parse_value(name, item))
            .collect()
    }
}

// The error omits the value, which may contain a password.
fn parse_value<T: FromStr<Err: Display>>(name: &str, value: &str) -> Result<T> {
    value
        .trim()
        .parse()
        .map_err(|error| anyhow!("{name} is invalid: {error}"))
}

struct HttpUrl(Url);

impl FromStr for HttpUrl {
    type Err = anyhow::Error;

    fn from_str(text: &str) -> Result<Self> {
        let url = Url::parse(text)?;
        ensure!(
            matches!(url.scheme(), "http" | "https"),
            "expected an http or https URL"
        );
        Ok(Self(url))
    }
}

/// A single IP address or a CIDR range.
struct ProxyNetwork(IpNet);

impl FromStr for ProxyNetwork {
    type Err = anyhow::Error;

    fn from_str(text: &str) -> Result<Self> {
        match text.parse::<IpAddr>() {
            Ok(address) => Ok(Self(address.into())),
            Err(_) => Ok(Self(text.parse()?)),
        }
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn read_config_with(name: &str, value: &str) -> Result<Config> {
        let pairs = [
            ("DATABASE_URL", "postgres:///crewgrid"),
            ("JWT_SECRET", "0123456789abcdef0123456789abcdef"),
            ("API_URL", "https://api.crewgrid.test"),
            ("APP_URL", "https://crewgrid.test"),
            (name, value),
        ];
        Config::read(&Variables(
            pairs
                .map(|(name, value)| (name.into(), value.into()))
                .into(),
        ))
    }

    fn get_error_message(name: &str, value: &str) -> String {
        read_config_with(name, value).err().unwrap().to_string()
    }

    #[test]
    fn missing_variable_is_named() {
        assert_eq!(get_error_message("APP_URL", ""), "APP_URL is not set");
    }

    #[test]
    fn short_jwt_secret_is_rejected() {
        assert_eq!(
            get_error_message("JWT_SECRET", "short"),
            "JWT_SECRET must be at least 32 bytes, got 5"
        );
    }

    #[test]
    fn url_without_http_scheme_is_rejected() {
        assert_eq!(
            get_error_message("APP_URL", "localhost:8081"),
            "APP_URL is invalid: expected an http or https URL"
        );
    }

    #[test]
    fn trusted_proxies_accepts_addresses_and_ranges() {
        let config = read_config_with("TRUSTED_PROXIES", "127.0.0.1, 127.1.0.0/16,").unwrap();

        let expected: [IpNet; 2] =
            ["127.0.0.1/32", "127.1.0.0/16"].map(|text| text.parse().unwrap());
        assert_eq!(config.trusted_proxies, expected);
    }
}
