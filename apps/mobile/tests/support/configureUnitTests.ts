import { notifyManager } from "@tanstack/react-query";

// By default react-query notifies components on a timer, which fires after `act` has returned.
notifyManager.setScheduler(queueMicrotask);
