//! Runs the production binary.

use std::{
    ffi::OsStr,
    process::{Child, Command, ExitStatus},
    time::{Duration, Instant},
};

use anyhow::{Context, Result, ensure};
use crewgrid_api::config::Config;
use sqlx::{ConnectOptions, postgres::PgConnectOptions};
use tempfile::NamedTempFile;
use tokio::time::sleep;
use url::Url;

use crate::api_client::ApiClient;

const POLL_INTERVAL: Duration = Duration::from_millis(20);
const WAIT_TIMEOUT: Duration = Duration::from_secs(60);

/// A running `crewgrid-api serve`. Dropping the value kills it, and prints its log during a panic.
pub struct ServerProcess {
    /// A client with no access token.
    pub client: ApiClient,
    child: Child,
    log_file: NamedTempFile,
}

pub fn format_database_url(options: &PgConnectOptions) -> Url {
    // SQLx keeps the default socket directory as the host, which it cannot write into a URL.
    match options.get_host() {
        directory if directory.starts_with('/') && options.get_socket().is_none() => {
            options.clone().socket(directory).to_url_lossy()
        }
        _ => options.to_url_lossy(),
    }
}

/// Returns the command that serves on a free port. It inherits no environment variable, and the
/// caller adds `SMTP_URL` and `MEDIA_STORE_URL`.
pub fn create_serve_command(binary_path: impl AsRef<OsStr>, config: &Config) -> Command {
    let mut command = Command::new(binary_path);
    command
        .arg("serve")
        .env_clear()
        .env(
            "DATABASE_URL",
            format_database_url(&config.database).as_str(),
        )
        .env("JWT_SECRET", &config.jwt_secret)
        .env("API_URL", config.api_url.as_str())
        .env("APP_URL", config.app_url.as_str())
        .env("BIND_ADDRESS", "127.0.0.1:0")
        .env("MAIL_FROM", "no-reply@crewgrid.test");
    command
}

impl ServerProcess {
    /// Spawns `command` and waits until the server logs its address.
    pub async fn start(command: &mut Command) -> Result<Self> {
        let log_file = NamedTempFile::new()?;
        let child = command.stderr(log_file.reopen()?).spawn();
        let mut process = Self {
            client: ApiClient::new(""),
            child: child.with_context(|| format!("cannot start {:?}", command.get_program()))?,
            log_file,
        };
        process.client.api_url = format!("http://{}", process.wait_for_address().await?);
        Ok(process)
    }

    async fn wait_for_address(&mut self) -> Result<String> {
        let deadline = Instant::now() + WAIT_TIMEOUT;
        while self.child.try_wait()?.is_none() && Instant::now() < deadline {
            if let Some((_, suffix)) = self.read_log().split_once("listening address=")
                && let Some((address, _)) = suffix.split_once('\n')
            {
                return Ok(address.to_owned());
            }
            sleep(POLL_INTERVAL).await;
        }
        anyhow::bail!("the server did not start:\n{}", self.read_log())
    }

    pub fn get_process_id(&self) -> u32 {
        self.child.id()
    }

    fn read_log(&self) -> String {
        let content = std::fs::read(&self.log_file).expect("log_file exists");
        String::from_utf8_lossy(&content).into_owned()
    }

    /// Reads the peak resident set size from Linux's `/proc`.
    pub fn read_peak_memory_mib(&self) -> Result<u64> {
        let status = std::fs::read_to_string(format!("/proc/{}/status", self.child.id()))?;
        let mut words = status
            .split_whitespace()
            .skip_while(|word| *word != "VmHWM:");
        let kibibytes: u64 = words.nth(1).context("VmHWM is missing")?.parse()?;
        Ok(kibibytes / 1024)
    }

    /// Sends SIGKILL and waits for the exit.
    pub fn kill(&mut self) -> std::io::Result<ExitStatus> {
        self.child.kill()?;
        self.child.wait()
    }

    #[cfg(unix)]
    pub fn send_sigterm(&self) -> Result<()> {
        use rustix::process::{Pid, Signal, kill_process};

        Ok(kill_process(Pid::from_child(&self.child), Signal::TERM)?)
    }

    pub async fn wait_for_exit(&mut self) -> Result<ExitStatus> {
        let deadline = Instant::now() + WAIT_TIMEOUT;
        loop {
            if let Some(status) = self.child.try_wait()? {
                return Ok(status);
            }
            ensure!(
                Instant::now() < deadline,
                "the server did not exit within {WAIT_TIMEOUT:?}"
            );
            sleep(POLL_INTERVAL).await;
        }
    }
}

impl Drop for ServerProcess {
    fn drop(&mut self) {
        if let Err(error) = self.kill() {
            eprintln!("cannot kill the server: {error}");
        }
        if std::thread::panicking() {
            for line in self
                .read_log()
                .lines()
                .filter(|line| !line.contains(" INFO "))
            {
                eprintln!("server: {line}");
            }
        }
    }
}
