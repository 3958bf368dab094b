use std::{net::TcpListener, thread::JoinHandle};

use actix_web::rt::System;
use crewgrid_api::{
    config::Config, database, features, gateways::Gateways, startup, state::AppState,
};
use tokio::sync::oneshot;

use crate::api_client::ApiClient;

/// The real HTTP server and realtime relay, on a thread of their own, without a task worker.
/// Dropping the value shuts the server down and waits for it.
pub struct ServerInstance {
    pub url: String,
    pub state: AppState,
    /// A client with no access token.
    pub client: ApiClient,
    running_server: Option<(oneshot::Sender<()>, JoinHandle<()>)>,
}

impl ServerInstance {
    pub async fn start(config: Config, gateways: Gateways) -> anyhow::Result<Self> {
        let listener = TcpListener::bind(config.bind_address)?;
        let url = format!("http://{}", listener.local_addr()?);
        let pool = database::connect(&config.database).await?;
        let state = AppState::new(config, pool, gateways);

        let (stop_sender, stop_receiver) = oneshot::channel();
        let thread_state = state.clone();
        let thread = std::thread::spawn(move || {
            System::new().block_on(serve_until_stopped(thread_state, listener, stop_receiver))
        });

        Ok(Self {
            client: ApiClient::new(&url),
            url,
            state,
            running_server: Some((stop_sender, thread)),
        })
    }

    /// Runs the tasks that are due, including those that they enqueue.
    pub async fn run_pending_tasks(&self) -> anyhow::Result<()> {
        let worker = startup::create_task_worker(&self.state).await?;
        let due_task_query = "SELECT EXISTS (
            SELECT FROM graphile_worker.jobs
            WHERE run_at <= now() AND locked_at IS NULL AND attempts < max_attempts
        )";
        while sqlx::query_scalar(due_task_query)
            .fetch_one(&self.state.pool)
            .await?
        {
            worker.run_once().await?;
        }
        Ok(())
    }
}

async fn serve_until_stopped(
    state: AppState,
    listener: TcpListener,
    stop_receiver: oneshot::Receiver<()>,
) {
    let server = startup::create_http_server(&state, listener).expect("the listener is bound");
    let server_task = actix_web::rt::spawn(server);
    tokio::select! {
        () = features::run_realtime(&state) => {}
        _ = stop_receiver => {}
    }
    // A forced stop drops the handlers outside their runtime, where a pooled connection panics.
    state.shutdown.cancel();
    let result = server_task.await.expect("the server task panicked");
    result.expect("the server failed");
}

impl Drop for ServerInstance {
    fn drop(&mut self) {
        if let Some((stop_sender, thread)) = self.running_server.take() {
            drop(stop_sender);
            thread.join().expect("the server thread panicked");
        }
    }
}
