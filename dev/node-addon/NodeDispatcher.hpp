#pragma once

#include <napi.h>

#include <NitroModules/Dispatcher.hpp>
#include <mutex>

namespace pitchloom::node {

// Runs Nitro's callbacks and promise settlements on Node's event loop, without keeping the loop
// alive. Thread-safe.
class NodeDispatcher final : public margelo::nitro::Dispatcher {
 public:
  explicit NodeDispatcher(Napi::Env env);

  void runSync(std::function<void()>&& task) override;
  void runAsync(std::function<void()>&& task) override;
  // Drops all later tasks. Called before Node destroys the environment.
  void closeQueue();

 private:
  std::mutex mutex_;
  Napi::ThreadSafeFunction queue_;
  bool isClosed_ = false;
};

}  // namespace pitchloom::node
