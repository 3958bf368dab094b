use std::{io::IsTerminal, net::TcpListener, time::Duration};

use actix_web::{App, HttpServer, dev::Server, middleware, web};
use graphile_worker::Worker;
use tokio_util::sync::CancellationToken;
use tracing_subscriber::EnvFilter;
use utoipa_actix_web::AppExt;

use crate::{database, features, http, openapi, state::AppState, tasks};

const SHUTDOWN_TIMEOUT_SECONDS: u64 = 20;
/// Longer than the gap between two screens, since a new connection is costly on a slow link.
const KEEP_ALIVE_TIMEOUT: Duration = Duration::from_secs(75);
const REQUEST_HEAD_TIMEOUT: Duration = Duration::from_secs(20);
const WORKER_RESTART_DELAY: Duration = Duration::from_secs(2);
/// Lets the events of the last requests and tasks reach the other instances.
const RELAY_FLUSH_DELAY: Duration = Duration::from_secs(1);

/// Logs to standard error. `RUST_LOG` overrides `default_filter`.
pub fn init_logging(default_filter: &str) {
    tracing_subscriber::fmt()
        .with_env_filter(
            EnvFilter::try_from_default_env().unwrap_or_else(|_| default_filter.into()),
        )
        .with_ansi(std::io::stderr().is_terminal())
        .with_writer(std::io::stderr)
        .init();
}

/// Serves HTTP, relays realtime events and runs tasks until `state.shutdown` is cancelled, then
/// lets requests and tasks in progress finish.
pub async fn run_instance(state: AppState, listener: TcpListener) -> anyhow::Result<()> {
    tracing::info!(address = %listener.local_addr()?, "listening");
    let server = create_http_server(&state, listener)?;
    let serve_http = async {
        let result = server.await;
        state.shutdown.cancel();
        result
    };
    let serve_until_shutdown = async {
        let (result, ()) = tokio::join!(serve_http, run_task_worker(&state));
        tokio::time::sleep(RELAY_FLUSH_DELAY).await;
        result
    };
    tokio::select! {
        result = serve_until_shutdown => result?,
        () = features::run_realtime(&state) => {}
        () = state.database_monitor.run(&state.config.database) => {}
    }
    Ok(())
}

pub fn create_http_server(state: &AppState, listener: TcpListener) -> std::io::Result<Server> {
    // Actix keeps a connection whose peer has stopped reading; with this option, which accepted
    // sockets inherit, the kernel closes it.
    #[cfg(target_os = "linux")]
    socket2::SockRef::from(&listener).set_tcp_user_timeout(Some(KEEP_ALIVE_TIMEOUT))?;

    let shared_state = state.clone();
    let create_app = move || {
        let config = &shared_state.config;
        let worker_state = AppState {
            pool: database::create_request_pool(
                &config.database,
                config.database_pool_size,
                shared_state.database_monitor.clone(),
            ),
            ..shared_state.clone()
        };
        App::new()
            .into_utoipa_app()
            .configure(features::configure_routes)
            .into_app()
            .app_data(web::Data::new(worker_state))
            .service(openapi::get_document)
            .configure(http::configure_defaults)
            .wrap(middleware::from_fn(http::authenticate_request))
            .wrap(middleware::from_fn(http::finalize_response))
            .wrap(middleware::Compress::default())
            .wrap(http::create_cors(config))
    };
    Ok(HttpServer::new(create_app)
        .workers(state.config.http_worker_count)
        .keep_alive(KEEP_ALIVE_TIMEOUT)
        .client_request_timeout(REQUEST_HEAD_TIMEOUT)
        .tcp_nodelay(true)
        .shutdown_signal(state.shutdown.clone().cancelled_owned())
        .shutdown_timeout(SHUTDOWN_TIMEOUT_SECONDS)
        .listen(listener)?
        .run())
}

/// Creates the worker and enqueues the tasks that run at start-up.
pub async fn create_task_worker(state: &AppState) -> anyhow::Result<Worker> {
    let options = features::register_tasks(tasks::create_worker_options(state))?;
    features::news::enqueue_startup_ingestion(state).await?;
    Ok(options.init().await?)
}

/// The worker returns an error when it loses the database, so it is restarted until shutdown.
async fn run_task_worker(state: &AppState) {
    while !state.shutdown.is_cancelled() {
        // Each run has its own pool, since the previous run's tasks can be blocked on lost connections.
        let worker_state = AppState {
            pool: database::create_background_pool(&state.config.database, tasks::WORKER_POOL_SIZE),
            shutdown: state.shutdown.child_token(),
            ..state.clone()
        };
        let run_worker =
            async { anyhow::Ok(create_task_worker(&worker_state).await?.run().await?) };
        let result = state.database_monitor.cancel_on_timeout(run_worker).await;
        worker_state.shutdown.cancel();
        if let Err(error) = result.flatten() {
            tracing::error!(%error, "task worker stopped");
            tokio::time::sleep(WORKER_RESTART_DELAY).await;
        }
    }
}

/// Cancels `shutdown` on SIGINT or SIGTERM.
pub async fn cancel_on_signal(shutdown: CancellationToken) -> std::io::Result<()> {
    #[cfg(unix)]
    let mut termination =
        tokio::signal::unix::signal(tokio::signal::unix::SignalKind::terminate())?;
    #[cfg(windows)]
    let mut termination = tokio::signal::windows::ctrl_close()?;

    tokio::select! {
        result = tokio::signal::ctrl_c() => result?,
        _ = termination.recv() => {}
    }
    shutdown.cancel();
    Ok(())
}
